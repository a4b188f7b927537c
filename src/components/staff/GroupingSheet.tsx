import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupingOption } from '../../staff/useGroupings';
import { SearchableChoiceSheet } from './SearchableChoiceSheet';
import { toGroupingChoice } from './toGroupingChoice';

interface GroupingSheetProps {
  isVisible: boolean;
  options: GroupingOption[];
  value: string | null;
  onChange(groupingId: string): void;
  onClose(): void;
}

export function GroupingSheet({
  options,
  value,
  onChange,
  ...sheetProps
}: GroupingSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SearchableChoiceSheet
      title={t('staff.grouping')}
      options={options.map(toGroupingChoice)}
      checkedValues={value === null ? [] : [value]}
      onChoose={onChange}
      {...sheetProps}
    />
  );
}
