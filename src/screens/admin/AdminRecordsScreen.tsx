import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function AdminRecordsScreen(): ReactNode {
  return <Screen title="AdminRecords">{null}</Screen>;
}
