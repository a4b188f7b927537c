import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function LocationHelpScreen(): ReactNode {
  return <Screen title="LocationHelp">{null}</Screen>;
}
