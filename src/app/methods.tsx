import type { ReactNode } from 'react';

import { MethodsScreen } from '@/calculation/presentation/methods-screen';

export default function MethodsRoute(): ReactNode {
  return <MethodsScreen />;
}
