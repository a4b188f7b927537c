import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function AdminChangesScreen(): ReactNode {
  return <Screen title="AdminChanges">{null}</Screen>;
}
