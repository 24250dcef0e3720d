import type { ReactNode } from 'react';

import { SettingsScreen } from '@/features/settings/presentation/settings-screen';

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen />;
}
