import {
  matchingSuggestions,
  recalledAmount,
  usualSuggestions,
  type Suggestion,
} from '@family-organizer/household/shopping';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Chip, ChipRow } from '@/components/Chip';
import { openMenu } from '@/components/sheets/ask';
import { useReplica } from '@/hooks/useReplica';

import { forgetSuggestion, shopperOf } from '../actions';
import type { ListView } from '../detail/listView';
import { amountInWords, joinParts } from '../words';

const SHOWN = 8;

interface Props {
  view: ListView;
  typed: string;
  /** The member typed an amount, which outranks the recalled one. */
  hasAmount: boolean;
  onPick(suggestion: Suggestion): void;
}

export const Suggestions = memo(function Suggestions({ view, typed, hasAmount, onPick }: Props) {
  const { t } = useTranslation();
  const replica = useReplica();
  // Read when the view moves on rather than at each edit, which keeps the search out of a tick's frame.
  const suggestions = useStore(
    view.store,
    useShallow(() =>
      typed === ''
        ? usualSuggestions(shopperOf(replica), view.listId, SHOWN)
        : matchingSuggestions(shopperOf(replica), typed, SHOWN),
    ),
  );
  if (suggestions.length === 0) return null;

  const offerToForget = (name: string) =>
    openMenu(name, [
      {
        icon: 'eye-off',
        label: t('lists.suggestions.forget'),
        onPress: () => forgetSuggestion(replica, name),
      },
    ]);

  return (
    <ChipRow scroll>
      {suggestions.map((suggestion, place) => {
        const amount = hasAmount ? null : recalledAmount(suggestion);
        const label = joinParts(suggestion.name, amount && amountInWords(amount));
        return (
          <Chip
            key={place}
            label={`+ ${label}`}
            name={t('lists.suggestions.add', { name: label })}
            onPress={() => onPick(suggestion)}
            onLongPress={() => offerToForget(suggestion.name)}
          />
        );
      })}
    </ChipRow>
  );
});
