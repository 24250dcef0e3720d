import { setStringAsync } from 'expo-clipboard';

/** Rejects when the clipboard refuses the text. */
export async function writeClipboard(text: string): Promise<void> {
  if (!(await setStringAsync(text)))
    throw new Error('The clipboard did not take the text');
}
