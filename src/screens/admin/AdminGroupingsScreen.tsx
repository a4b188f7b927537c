import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function AdminGroupingsScreen(): ReactNode {
  return <Screen title="AdminGroupings">{null}</Screen>;
}
