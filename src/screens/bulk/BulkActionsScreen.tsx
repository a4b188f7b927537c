import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function BulkActionsScreen(): ReactNode {
  return <Screen title="BulkActions">{null}</Screen>;
}
