// Hermes has no `crypto`; this must load before uuid.
import 'react-native-get-random-values';

import { v4 } from 'uuid';

export function newId(): string {
  return v4();
}
