import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function ReportScreen(): ReactNode {
  return <Screen title="Report">{null}</Screen>;
}
