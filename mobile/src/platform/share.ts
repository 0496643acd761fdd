import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export const copyText = (text: string) => setStringAsync(text);

export const canShare = true;

/** Opens the system's share sheet. */
export async function shareText(text: string) {
  await Share.share({ message: text });
}
