import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function AdminScreen(): ReactNode {
  return <Screen title="Admin">{null}</Screen>;
}
