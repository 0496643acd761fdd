import { addMonths, monthOf } from '@family-organizer/household';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useToday } from '@/hooks/useToday';
import { formatMonth } from '@/i18n/formats';
import { size, space } from '@/theme';

interface Props {
  month: string;
  /** Undefined is the present month, which then follows the calendar. */
  onChange(month: string | undefined): void;
}

export function MonthBar({ month, onChange }: Props) {
  const { t } = useTranslation();
  const present = monthOf(useToday());
  function show(next: string) {
    onChange(next === present ? undefined : next);
    AccessibilityInfo.announceForAccessibility(formatMonth(next));
  }
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        label={t('money.previousMonth')}
        onPress={() => show(addMonths(month, -1))}
      />
      <View style={styles.middle}>
        <Text variant="heading" role="heading" aria-level={2} aria-live="polite" style={styles.month}>
          {formatMonth(month)}
        </Text>
        {month !== present && (
          <Touchable onPress={() => show(present)} style={styles.today}>
            <Text variant="label" color="brand">
              {t('common.today')}
            </Text>
          </Touchable>
        )}
      </View>
      <IconButton
        icon="chevron-right"
        label={t('money.nextMonth')}
        onPress={() => show(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  month: { flexShrink: 1, textAlign: 'center' },
  today: {
    minHeight: size.touch,
    minWidth: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
});
