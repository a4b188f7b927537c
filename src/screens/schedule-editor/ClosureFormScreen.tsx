import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function ClosureFormScreen(): ReactNode {
  return <Screen title="ClosureForm">{null}</Screen>;
}
