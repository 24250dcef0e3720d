/** expo-clipboard reports success here even when the browser refuses. */
export async function writeClipboard(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
}
