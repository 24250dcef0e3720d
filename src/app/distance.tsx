import type { ReactNode } from 'react';

import { DistanceScreen } from '@/features/distance/presentation/distance-screen';

export default function DistanceRoute(): ReactNode {
  return <DistanceScreen />;
}
