import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function DashboardScreen(): ReactNode {
  return <Screen title="Dashboard">{null}</Screen>;
}
