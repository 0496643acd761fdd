import { dayOf, noonOf } from '@family-organizer/household';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { DateButton } from './DateButton';
import type { DateControlProps } from './DateField';

export function DateControl(props: DateControlProps) {
  const openDialog = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: props.value === null ? new Date() : noonOf(props.value),
      onValueChange: (_, date) => props.onChange(dayOf(date)),
    });
  return <DateButton {...props} onPress={openDialog} />;
}
