import { billTotals, formatAmount, type Notation, type Occurrence } from '@family-organizer/household/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

export function Totals({
  occurrences,
  notation,
}: {
  occurrences: readonly Occurrence[];
  notation: Notation;
}) {
  const { t } = useTranslation();
  const totals = billTotals(occurrences);
  return (
    <Card style={styles.card}>
      {(['total', 'paid', 'outstanding'] as const).map((name) => (
        <View key={name} accessible style={styles.figure}>
          <Text variant="caption">{t(`bills.totals.${name}`)}</Text>
          <Text variant="button" color="title" testID={`bills-${name}`}>
            {formatAmount(totals[name], notation)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1 },
});
