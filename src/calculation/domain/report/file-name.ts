import { words } from '@/core/words';

const MOST_NAME_CHARACTERS = 50;

/** Letters and digits of the title, so no file system or link can object. */
export function fileNameOf(
  title: string,
  date: string,
  extension: string
): string {
  const plain = title.replace(/[^\p{L}\p{N}+]+/gu, ' ').trim();
  const name = [...plain].slice(0, MOST_NAME_CHARACTERS).join('').trim();
  return `${name || words.report.title} ${date}.${extension}`;
}
