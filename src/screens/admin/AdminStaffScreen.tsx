import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function AdminStaffScreen(): ReactNode {
  return <Screen title="AdminStaff">{null}</Screen>;
}
