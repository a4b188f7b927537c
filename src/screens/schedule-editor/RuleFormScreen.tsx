import type { ReactNode } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { ChurchGate } from './ChurchGate';
import { RuleForm } from './rule-form/RuleForm';

export function RuleFormScreen({
  route: { params },
}: RootScreenProps<'RuleForm'>): ReactNode {
  return (
    <ChurchGate churchId={params.churchId}>
      {edited => <RuleForm {...edited} ruleId={params.ruleId} />}
    </ChurchGate>
  );
}
