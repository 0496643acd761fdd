import { StyleSheet, View, type TextStyle } from 'react-native';

import { size, space } from '@/theme';

import { useInputStyles } from './FieldFrame';
import { Icon } from './Icon';
import { OptionPicker } from './OptionPicker';
import type { SelectProps } from './SelectField';

export function SelectControl<Value extends string>(props: SelectProps<Value>) {
  const look = useInputStyles();
  return (
    <View>
      <OptionPicker {...props} style={[look.box, look.text, styles.select]} />
      <View style={styles.arrow}>
        <Icon name="chevron-down" color="quiet" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  select: {
    appearance: 'none',
    width: '100%',
    paddingRight: size.touch,
    textOverflow: 'ellipsis',
  } as TextStyle,
  arrow: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
