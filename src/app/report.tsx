import type { ReactNode } from 'react';

import { ReportScreen } from '@/calculation/presentation/report-screen';

export default function ReportRoute(): ReactNode {
  return <ReportScreen />;
}
