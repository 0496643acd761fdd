import { LIMITS } from '@family-organizer/household';
import {
  BLANK_ENTRY,
  filledLines,
  itemKey,
  knownNames,
  planAdd,
  readEntryText,
  readListText,
  recalledAmount,
  withDetails,
  type EntryDraft,
  type Suggestion,
  type Unreadable,
  type Wanted,
} from '@family-organizer/household/shopping';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View, type TextInput } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useReplica } from '@/hooks/useReplica';
import { space, textScale } from '@/theme';

import { carryOut } from '../actions';
import type { ListView } from '../detail/listView';
import { openPasteSheet } from '../sheets/PasteSheet';
import { problemInWords } from '../words';
import { EntryField } from './EntryField';
import { Reading } from './Reading';
import { Suggestions } from './Suggestions';
import { useDraft } from './useDraft';

/** Typing leaves the buttons beside the field alone. */
const StillButton = memo(IconButton);

const NOTHING: Unreadable = { problem: 'noName' };

/** The bar under a list where items are typed, pasted or picked. */
export const Composer = memo(function Composer({ view }: { view: ListView }) {
  const { t } = useTranslation();
  const replica = useReplica();
  const { listId } = view;
  const field = useRef<TextInput>(null);
  const [draft, setDraft] = useDraft(replica, listId);
  const [detailed, setDetailed] = useState(draft.quantity !== '' || draft.note !== '');
  const [error, setError] = useState<string>();

  const lineCount = filledLines(draft.text).length;
  const reading = lineCount === 1 ? readEntryText(replica.rows, draft) : NOTHING;
  const typed = 'problem' in reading ? undefined : reading;

  function change(changed: Partial<EntryDraft>) {
    setDraft((current) => ({ ...current, ...changed }));
    setError(undefined);
  }

  function previewPaste(text: string) {
    const lines = readListText(text, knownNames(replica.rows));
    if (!lines) return setError(t('lists.paste.tooMany', { limit: LIMITS.pastedLines }));
    openPasteSheet({ listId, lines, onAdded: (unread) => change({ text: unread, asTyped: false }) });
  }

  function changeText(text: string) {
    change({ text, asTyped: false });
    if (filledLines(text).length > Math.max(lineCount, 1)) previewPaste(text);
  }

  function add(entry: Wanted | Unreadable, { thenFocus }: { thenFocus: boolean }) {
    const wanted = withDetails(entry, draft);
    if ('problem' in wanted) return setError(problemInWords(wanted.problem));
    void carryOut(
      replica,
      (shopper) => planAdd(shopper, listId, wanted),
      () => {
        change(BLANK_ENTRY);
        view.showAdded(itemKey(wanted.name));
        AccessibilityInfo.announceForAccessibility(t('lists.composer.added', { name: wanted.name }));
      },
    ).then(() => thenFocus && field.current?.focus());
  }

  const submit = useLatestCallback(() =>
    lineCount > 1 ? previewPaste(draft.text) : add(reading, { thenFocus: true }),
  );

  const pick = useLatestCallback((suggestion: Suggestion) => {
    const amount = typed?.amount ?? recalledAmount(suggestion);
    add({ name: suggestion.name, amount, note: typed?.note ?? null }, { thenFocus: lineCount > 0 });
  });

  const toggleDetails = useLatestCallback(() => {
    if (detailed) change({ quantity: '', note: '' });
    setDetailed(!detailed);
  });

  return (
    <View style={styles.composer}>
      {(typed || lineCount === 0) && (
        <Suggestions view={view} typed={typed?.name ?? ''} hasAmount={Boolean(typed?.amount)} onPick={pick} />
      )}
      {detailed && (
        <View style={styles.line}>
          <TextField
            label={t('lists.editor.quantity')}
            inputMode="decimal"
            value={draft.quantity}
            onChange={(quantity) => change({ quantity })}
            onSubmitEditing={submit}
            blurOnSubmit={false}
            style={styles.quantity}
          />
          <TextField
            label={t('lists.editor.note')}
            value={draft.note}
            onChange={(note) => change({ note })}
            onSubmitEditing={submit}
            blurOnSubmit={false}
            style={styles.note}
          />
        </View>
      )}
      <Reading
        listId={listId}
        text={draft.text}
        reading={reading}
        error={error}
        onKeepAsTyped={() => {
          change({ asTyped: true });
          field.current?.focus();
        }}
      />
      <View style={styles.line}>
        <EntryField
          ref={field}
          value={draft.text}
          invalid={error !== undefined}
          onChange={changeText}
          onSubmit={submit}
          trailing={
            <StillButton
              icon={detailed ? 'chevron-down' : 'sliders'}
              color="quiet"
              label={t(detailed ? 'lists.composer.fewerDetails' : 'lists.composer.moreDetails')}
              onPress={toggleDetails}
            />
          }
        />
        <StillButton filled icon="plus" label={t('lists.composer.add')} onPress={submit} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  composer: { gap: space.xs, paddingTop: space.sm, paddingBottom: space.md },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, paddingHorizontal: space.lg },
  quantity: { flex: 1, minWidth: 64 * textScale, marginBottom: space.xs },
  note: { flex: 2, marginBottom: space.xs },
});
