import type { ReactNode } from 'react';

import { TurnoutScreen } from '@/features/turnout/presentation/turnout-screen';

export default function TurnoutRoute(): ReactNode {
  return <TurnoutScreen />;
}
