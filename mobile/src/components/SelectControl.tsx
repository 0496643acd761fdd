import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme';

import { useInputStyles } from './FieldFrame';
import { OptionPicker } from './OptionPicker';
import type { SelectProps } from './SelectField';

export function SelectControl<Value extends string>(props: SelectProps<Value>) {
  const look = useInputStyles();
  const colors = useColors();
  return (
    <View style={[look.box, styles.box]}>
      <OptionPicker {...props} style={look.text} dropdownIconColor={colors.quiet} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: 0, justifyContent: 'center' } });
