import { KeyboardAvoidingView, type ViewProps } from 'react-native';

export interface AboveKeyboardProps extends ViewProps {
  /** The room that the content already leaves for the home bar, which the keyboard covers. */
  bottomInset: number;
}

/** Padding on Android too: an edge-to-edge window is not resized for the keyboard. */
export function AboveKeyboard({ bottomInset, ...props }: AboveKeyboardProps) {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} {...props} />;
}
