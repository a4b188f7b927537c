import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function InboxScreen(): ReactNode {
  return <Screen title="Inbox">{null}</Screen>;
}
