import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { space } from '@/theme';

import { useInputStyles } from './FieldFrame';
import { Icon } from './Icon';
import { OptionPicker } from './OptionPicker';
import type { SelectProps } from './SelectField';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The wheel is tall and always open, so it unfolds from a field. */
export function SelectControl<Value extends string>(props: SelectProps<Value>) {
  const look = useInputStyles();
  const [open, setOpen] = useState(false);
  const chosen = props.options.find((option) => option.value === props.value)?.label;
  const toggle = () => {
    Keyboard.dismiss();
    setOpen(!open);
  };
  return (
    <>
      <Touchable
        aria-label={props.label}
        aria-valuetext={chosen}
        aria-expanded={open}
        onPress={toggle}
        style={[look.box, styles.field]}
      >
        <Text style={[look.text, styles.chosen]}>{chosen}</Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="quiet" />
      </Touchable>
      {open && <OptionPicker {...props} itemStyle={look.text} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  chosen: { flex: 1 },
});
