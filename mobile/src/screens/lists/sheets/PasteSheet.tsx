import { dayOf } from '@family-organizer/household';
import {
  pasteEdits,
  previewPaste,
  type PastedLine,
  type TextLine,
} from '@family-organizer/household/shopping';
import { memo, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CheckCircle } from '@/components/CheckCircle';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/sheets/Sheet';
import { openSheet, useCloseSheet } from '@/components/sheets/stack';
import { Text } from '@/components/Text';
import { showUndo } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { useReplica } from '@/hooks/useReplica';
import { toggleState } from '@/platform/toggleState';
import { size, space } from '@/theme';

import { answerLabel, shopperOf } from '../actions';
import { amountLabel, joinParts, problemInWords, purchaseInWords } from '../words';

/** More than fit a screen. The rest of a long paste is drawn once the sheet is up. */
const FIRST_ROWS = 20;

interface Props {
  listId: string;
  lines: readonly TextLine[];
  /** Gets the lines that could not be read, for the member to mend. */
  onAdded(unread: string): void;
}

function PasteSheet({ listId, lines, onAdded }: Props) {
  const { t } = useTranslation();
  const replica = useReplica();
  const close = useCloseSheet();
  const [preview] = useState(() => previewPaste(shopperOf(replica), listId, lines));
  const [chosen, setChosen] = useState(() => preview.map((line) => line.status === 'new'));
  const toggle = useCallback(
    (place: number) => setChosen((all) => all.map((isChosen, other) => isChosen !== (other === place))),
    [],
  );

  function add() {
    // Planned again, and a line that someone has added since the preview is left as they added it.
    const adding = previewPaste(shopperOf(replica), listId, lines).filter(
      (line, place) => chosen[place] && (line.status === 'new' || preview[place]?.status === 'question'),
    );
    const edits = pasteEdits(adding);
    onAdded(preview.flatMap((line) => (line.status === 'unreadable' ? [line.text] : [])).join('\n'));
    close();
    if (edits.length > 0) showUndo(t('lists.toasts.added', { count: adding.length }), replica.commit(edits));
  }

  const drawn = useDeferredValue(preview.length, FIRST_ROWS);
  const count = chosen.filter(Boolean).length;
  return (
    <Sheet
      title={t('lists.paste.title')}
      flush
      footer={
        <Button label={count > 0 ? t('lists.paste.add', { count }) : t('lists.paste.done')} onPress={add} />
      }
    >
      {preview.slice(0, drawn).map((line, place) => (
        <PastedRow key={place} line={line} place={place} chosen={chosen[place] === true} onToggle={toggle} />
      ))}
    </Sheet>
  );
}

interface RowProps {
  line: PastedLine;
  place: number;
  chosen: boolean;
  onToggle(place: number): void;
}

const PastedRow = memo(function PastedRow({ line, place, chosen, onToggle }: RowProps) {
  const { t } = useTranslation();
  const { rows } = useReplica();

  if (line.status !== 'new' && line.status !== 'question') {
    const unreadable = line.status === 'unreadable';
    return (
      <View style={[styles.row, styles.skipped]}>
        <View style={styles.words}>
          <Text variant="row" color="quiet" numberOfLines={2}>
            {line.text}
          </Text>
          <Text variant="caption" color={unreadable ? 'bad' : 'quiet'}>
            {unreadable ? problemInWords(line.problem) : t(`lists.paste.${line.status}`)}
          </Text>
        </View>
      </View>
    );
  }

  function markOf({ question }: PastedLine & { status: 'question' }) {
    const fact =
      question.kind === 'duplicate'
        ? t('lists.question.duplicate')
        : purchaseInWords(rows, question.purchase.by, question.purchase.at, dayOf(new Date()));
    return joinParts(fact, chosen && answerLabel(question));
  }

  const { name, amount, note } = line.wanted;
  const label = amount && amountLabel([amount]);
  return (
    <Touchable {...toggleState(chosen)} onPress={() => onToggle(place)} style={styles.row}>
      <CheckCircle checked={chosen} />
      <View style={styles.words}>
        <Text variant="row">{name}</Text>
        {note !== null && <Text variant="caption">{note}</Text>}
        {line.status === 'question' && (
          <Text variant="pill" color="warning">
            {markOf(line)}
          </Text>
        )}
      </View>
      {label ? <Pill tone="brand" label={label} /> : null}
    </Touchable>
  );
});

export const openPasteSheet = (props: Props) => void openSheet(<PasteSheet {...props} />);

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  skipped: { paddingLeft: 56 },
  words: { flex: 1 },
});
