import { matchingSuggestions } from '@family-organizer/household/shopping';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { openSheet } from '@/components/sheets/stack';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useReplica } from '@/hooks/useReplica';
import { useFromRows } from '@/hooks/useRows';
import { space } from '@/theme';

import { forgetSuggestion, shopperOf } from '../actions';

const SHOWN = 30;

function SuggestionsSheet() {
  const { t } = useTranslation();
  const replica = useReplica();
  const [search, setSearch] = useState('');
  const found = useFromRows(useShallow(() => matchingSuggestions(shopperOf(replica), search, SHOWN)));
  return (
    <Sheet title={t('lists.suggestions.title')}>
      <TextField
        label={t('lists.suggestions.search')}
        hint={t('lists.suggestions.hint')}
        value={search}
        onChange={setSearch}
      />
      <View>
        {found.map(({ name }) => (
          <View key={name} style={styles.row}>
            <Text variant="row" style={styles.name}>
              {name}
            </Text>
            <Button
              kind="link"
              label={t('lists.suggestions.forget')}
              name={t('lists.suggestions.forgetNamed', { name })}
              onPress={() => forgetSuggestion(replica, name)}
            />
          </View>
        ))}
        {found.length === 0 && <Text color="quiet">{t('lists.suggestions.none')}</Text>}
      </View>
    </Sheet>
  );
}

export const openSuggestionsSheet = () => void openSheet(<SuggestionsSheet />);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
