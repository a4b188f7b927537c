import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function ChurchFormScreen(): ReactNode {
  return <Screen title="ChurchForm">{null}</Screen>;
}
