import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function AdminDenominationsScreen(): ReactNode {
  return <Screen title="AdminDenominations">{null}</Screen>;
}
