import { t } from 'i18next';

import { Button, type ButtonKind } from '../Button';
import { MenuRow, type MenuRowProps } from '../MenuRow';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { openSheet, useCloseSheet } from './stack';

interface Question<Answer> {
  title: string;
  message?: string;
  choices: readonly { answer: Answer; label: string; kind?: ButtonKind }[];
  /** "Cancel" unless given. */
  cancelLabel?: string;
}

function QuestionSheet<Answer>({
  title,
  message,
  choices,
  cancelLabel,
  onAnswer,
}: Question<Answer> & { onAnswer(answer: Answer): void }) {
  const close = useCloseSheet();
  const buttons = choices.map(({ answer, label, kind }) => (
    <Button
      key={label}
      label={label}
      kind={kind}
      onPress={() => {
        onAnswer(answer);
        close();
      }}
    />
  ));
  return (
    <Sheet
      title={title}
      footer={
        <>
          {buttons}
          <Button kind="secondary" label={cancelLabel ?? t('common.cancel')} onPress={close} />
        </>
      }
    >
      {message !== undefined && <Text>{message}</Text>}
    </Sheet>
  );
}

/** Resolves to the chosen answer, or to undefined if the user cancels. */
export async function ask<const Answer>(question: Question<Answer>): Promise<Answer | undefined> {
  let chosen: Answer | undefined;
  await openSheet(<QuestionSheet {...question} onAnswer={(answer) => (chosen = answer)} />);
  return chosen;
}

interface Confirmation extends Omit<Question<boolean>, 'choices'> {
  label: string;
  kind?: ButtonKind;
}

export async function confirm({ label, kind = 'danger', ...question }: Confirmation): Promise<boolean> {
  return (await ask({ ...question, choices: [{ answer: true, label, kind }] })) ?? false;
}

export const confirmDiscard = () =>
  confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    label: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
  });

type MenuEntry = MenuRowProps | false | undefined;

function MenuSheet({ title, entries }: { title: string; entries: readonly MenuEntry[] }) {
  const close = useCloseSheet();
  return (
    <Sheet title={title} flush>
      {entries.map(
        (entry, place) =>
          entry && (
            <MenuRow
              key={place}
              {...entry}
              onPress={() => {
                close();
                entry.onPress();
              }}
            />
          ),
      )}
    </Sheet>
  );
}

/** A list of actions or choices. Picking one closes it. */
export function openMenu(title: string, entries: readonly MenuEntry[]) {
  void openSheet(<MenuSheet title={title} entries={entries} />);
}
