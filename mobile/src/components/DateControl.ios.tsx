import { dayOf, noonOf } from '@family-organizer/household';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

import { useColors, useScheme } from '@/theme';

import { DateButton } from './DateButton';
import type { DateControlProps } from './DateField';

/** The calendar unfolds from the field, and stays open while the user pages through months and years. */
export function DateControl(props: DateControlProps) {
  const { value, onChange } = props;
  const colors = useColors();
  const scheme = useScheme();
  const [asked, setAsked] = useState(false);
  const open = asked && value !== null;
  const toggle = () => {
    // The calendar always has a day selected, and reports no tap on that one.
    if (value === null) onChange(dayOf(new Date()));
    setAsked(!open);
  };
  return (
    <>
      <DateButton {...props} expanded={open} onPress={toggle} />
      {open && (
        <DateTimePicker
          mode="date"
          display="inline"
          value={noonOf(value)}
          onValueChange={(_, date) => onChange(dayOf(date))}
          accentColor={colors.brand}
          themeVariant={scheme}
        />
      )}
    </>
  );
}
