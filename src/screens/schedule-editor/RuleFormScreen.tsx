import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function RuleFormScreen(): ReactNode {
  return <Screen title="RuleForm">{null}</Screen>;
}
