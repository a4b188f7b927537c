import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function ChurchDetailScreen(): ReactNode {
  return <Screen title="ChurchDetail">{null}</Screen>;
}
