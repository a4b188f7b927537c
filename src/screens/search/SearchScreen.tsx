import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function SearchScreen(): ReactNode {
  return <Screen title="Search">{null}</Screen>;
}
