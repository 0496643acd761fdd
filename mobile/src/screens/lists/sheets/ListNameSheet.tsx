import { createRow, shoppingListFields, updateRow, type ShoppingList } from '@family-organizer/household';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/sheets/FormSheet';
import { openSheet, useCloseSheet } from '@/components/sheets/stack';
import { TextField } from '@/components/TextField';
import { useForm } from '@/hooks/useForm';
import { useReplica } from '@/hooks/useReplica';

const nameOnly = shoppingListFields.pick({ name: true });

function ListNameSheet({ list }: { list?: ShoppingList }) {
  const { t } = useTranslation();
  const replica = useReplica();
  const close = useCloseSheet();
  const form = useForm({ name: list?.name ?? '' });

  function save() {
    const fields = form.check(nameOnly);
    if (!fields) return;
    if (!list) replica.commit([createRow('shoppingLists', replica.actor().newId(), fields)]);
    else if (fields.name !== list.name) replica.commit([updateRow('shoppingLists', list.id, fields)]);
    close();
  }

  return (
    <FormSheet
      title={t(list ? 'lists.menu.rename' : 'lists.newList')}
      submitLabel={list ? undefined : t('lists.create')}
      form={form}
      onSubmit={save}
    >
      <TextField
        label={t('lists.listName')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={save}
        {...form.field('name')}
      />
    </FormSheet>
  );
}

/** Renames that list, or makes a new one. */
export const openListNameSheet = (list?: ShoppingList) => void openSheet(<ListNameSheet list={list} />);
