import { updateRow, type ShoppingList } from '@family-organizer/household';
import { knownNames, linesToBuy, sectionsOf, writeListText } from '@family-organizer/household/shopping';
import type { Replica } from '@family-organizer/sync';
import { t } from 'i18next';

import { openMenu } from '@/components/sheets/ask';
import { showToast } from '@/components/toasts';
import { canShare, copyText, shareText } from '@/platform/share';

import { deleteList } from '../actions';
import { openAisleOrderSheet } from './AisleOrderSheet';
import { openListNameSheet } from './ListNameSheet';
import { openSuggestionsSheet } from './SuggestionsSheet';

export function openListMenu(replica: Replica, list: ShoppingList, onDeleting?: () => void) {
  const { rows } = replica;
  const { id, groupByAisle } = list;
  const anyToBuy = linesToBuy(rows, id).length > 0;

  function asText() {
    const lines = sectionsOf(rows, list, linesToBuy(rows, id)).flatMap((section) => section.lines);
    return writeListText(lines, knownNames(rows));
  }
  async function copy() {
    const copied = await copyText(asText()).catch(() => false);
    showToast(t(copied ? 'lists.toasts.copied' : 'lists.toasts.notCopied'));
  }

  openMenu(list.name, [
    { icon: 'edit-2', label: t('lists.menu.rename'), onPress: () => openListNameSheet(list) },
    anyToBuy &&
      canShare && {
        icon: 'share',
        label: t('lists.menu.share'),
        onPress: () => shareText(asText()).catch(copy),
      },
    anyToBuy && { icon: 'copy', label: t('lists.menu.copy'), onPress: copy },
    {
      icon: groupByAisle ? 'list' : 'layers',
      label: t(groupByAisle ? 'lists.menu.ungroup' : 'lists.menu.group'),
      onPress: () => replica.commit([updateRow('shoppingLists', id, { groupByAisle: !groupByAisle })]),
    },
    groupByAisle && {
      icon: 'move',
      label: t('lists.menu.reorder'),
      onPress: () => openAisleOrderSheet(list),
    },
    { icon: 'clock', label: t('lists.suggestions.title'), onPress: openSuggestionsSheet },
    {
      icon: 'trash-2',
      label: t('lists.menu.delete'),
      danger: true,
      onPress: () => deleteList(replica, list, onDeleting),
    },
  ]);
}
