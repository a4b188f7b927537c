import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function ScheduleEditorScreen(): ReactNode {
  return <Screen title="ScheduleEditor">{null}</Screen>;
}
