import { noonOf } from '@family-organizer/household';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { formatDate } from '@/i18n/formats';
import { space } from '@/theme';

import type { DateControlProps } from './DateField';
import { useInputStyles } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends DateControlProps {
  onPress(): void;
  expanded?: boolean;
}

/** What a phone shows of a date until its calendar is asked for. */
export function DateButton({ label, value, invalid, trailing, expanded, onPress }: Props) {
  const { t } = useTranslation();
  const look = useInputStyles();
  const words = value === null ? t('common.noDate') : formatDate(noonOf(value), 'dayAndYear');
  const press = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <View style={styles.line}>
      <Touchable
        aria-label={label}
        aria-valuetext={words}
        aria-expanded={expanded}
        onPress={press}
        style={[look.box, styles.field, invalid && look.invalid]}
      >
        <Text style={[look.text, styles.words]}>{words}</Text>
        <Icon name="calendar" color="quiet" />
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
