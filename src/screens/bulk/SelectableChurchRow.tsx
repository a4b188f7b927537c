import { memo, type ReactNode } from 'react';
import type { StaffChurchSummary } from '../../api/types';
import { getName, getTownName } from '../../catalogue/names';
import { ChurchBadges } from '../../components/staff/ChurchBadges';
import { ChoiceRow } from '../../components/ui';
import { joinDetails } from '../../i18n/localizedText';
import { useLanguage } from '../../i18n/useLanguage';
import type { GroupingOption } from '../../staff/useGroupings';

interface ChurchCheckboxProps {
  church: StaffChurchSummary;
  grouping: GroupingOption | undefined;
  isSelected: boolean;
  onChange(ids: string[], isSelected: boolean): void;
}

function ChurchCheckbox({
  church,
  grouping,
  isSelected,
  onChange,
}: ChurchCheckboxProps): ReactNode {
  const language = useLanguage();
  return (
    <ChoiceRow
      role="checkbox"
      title={getName(church, language)}
      subtitle={joinDetails([
        getTownName(church, language),
        grouping?.name,
        grouping?.grouping.isUnassigned && grouping.denominationName,
      ])}
      isChecked={isSelected}
      onPress={() => onChange([church.id], !isSelected)}
    >
      <ChurchBadges church={church} />
    </ChoiceRow>
  );
}

export const SelectableChurchRow = memo(ChurchCheckbox);
