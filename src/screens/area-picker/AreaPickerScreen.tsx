import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function AreaPickerScreen(): ReactNode {
  return <Screen title="AreaPicker">{null}</Screen>;
}
