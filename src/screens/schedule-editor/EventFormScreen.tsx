import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function EventFormScreen(): ReactNode {
  return <Screen title="EventForm">{null}</Screen>;
}
