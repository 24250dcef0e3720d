import type { ReactNode } from 'react';

import { YieldScreen } from '@/features/yield/presentation/yield-screen';

export default function YieldRoute(): ReactNode {
  return <YieldScreen />;
}
