import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Fault } from '../faults';
import { dotted, present } from '../helpers/lists';
import { writeClipboard } from '../helpers/write-clipboard';
import { words } from '../words';

const MOST_CAUSES = 5;

/** What was thrown, then each cause behind it, one to a line. */
export function describeCause(cause: unknown, depth = 1): string {
  const behind = cause instanceof Error ? cause.cause : undefined;
  return behind === undefined || depth === MOST_CAUSES
    ? String(cause)
    : `${String(cause)}\n${describeCause(behind, depth + 1)}`;
}

/** Copies all that a developer needs. Resolves false if that is refused. */
export function copyFault({ kind, cause }: Fault): Promise<boolean> {
  const text = present([
    words.faults[kind].title,
    dotted([
      words.about.version(Constants.expoConfig?.version ?? ''),
      `${Platform.OS} ${Platform.Version}`,
    ]),
    describeCause(cause),
    cause instanceof Error && cause.stack,
  ]).join('\n');
  return writeClipboard(text).then(
    () => true,
    () => false
  );
}
