import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function SpreadsheetScreen(): ReactNode {
  return <Screen title="Spreadsheet">{null}</Screen>;
}
