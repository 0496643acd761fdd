import { formatAmount, unpaidBefore, urgentAfter, type Notation } from '@family-organizer/household/money';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useToday } from '@/hooks/useToday';
import { radius, size, space, themedStyles } from '@/theme';

import { useUnpaid } from './useUnpaid';

interface Props {
  month: string;
  notation: Notation;
  onShow(month: string): void;
}

/** Leads to the unpaid bills that the month in view neither lists nor counts. */
export function Reminders({ month, notation, onShow }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const unpaid = useUnpaid();
  const lines = [
    { side: 'earlier', tone: 'bad', reminder: unpaidBefore(month, unpaid, today) },
    { side: 'soon', tone: 'warning', reminder: urgentAfter(month, unpaid, today) },
  ] as const;
  return lines.map(
    ({ side, tone, reminder }) =>
      reminder && (
        <Touchable key={side} onPress={() => onShow(reminder.month)} style={[styles.line, styles[tone]]}>
          <Icon name="alert-circle" size={18} color={tone} />
          <Text variant="label" color={tone} style={styles.words}>
            {t(`bills.${side}`, {
              count: reminder.count,
              amount: formatAmount(reminder.amountMinor, notation),
            })}
          </Text>
          <Icon name="chevron-right" size={18} color={tone} />
        </Touchable>
      ),
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.input,
  },
  bad: { backgroundColor: colors.badTint },
  warning: { backgroundColor: colors.warningTint },
  words: { flex: 1 },
}));
