import type { ReactNode } from 'react';

import { LicencesScreen } from '@/features/settings/presentation/licences-screen';

export default function LicencesRoute(): ReactNode {
  return <LicencesScreen />;
}
