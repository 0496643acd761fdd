import { setStringAsync } from 'expo-clipboard';

export const copyText = (text: string) => setStringAsync(text);

/** Many desktop browsers, and all on plain http, have no share sheet. */
export const canShare = 'share' in navigator;

export async function shareText(text: string) {
  try {
    await navigator.share({ text });
  } catch (error) {
    const cancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!cancelled) throw error;
  }
}
