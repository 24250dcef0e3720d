import type { ReactNode } from 'react';

import { HomeScreen } from '@/features/home/presentation/home-screen';

export default function HomeRoute(): ReactNode {
  return <HomeScreen />;
}
