import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';

const FILES = {
  Nunito400: Nunito_400Regular,
  Nunito600: Nunito_600SemiBold,
  Nunito700: Nunito_700Bold,
  Nunito800: Nunito_800ExtraBold,
  Nunito900: Nunito_900Black,
  // Left to load by itself, each icon starts with no width and moves its row when it arrives.
  ...Feather.font,
};

export type FontWeight = 400 | 600 | 700 | 800 | 900;

/** Each weight is a family of its own: Android falls back to the system font when given a `fontWeight`. */
export const font = (weight: FontWeight): TextStyle => ({ fontFamily: `Nunito${weight}` });

/** Also true when loading failed, since the system font is better than no app. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FILES);
  return loaded || error !== null;
}
