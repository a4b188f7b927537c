import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/localizedText';
import { useGroupings, type GroupingOption } from '../../staff/useGroupings';
import { SelectField } from '../ui';
import { GroupingSheet } from './GroupingSheet';

interface GroupingFieldProps {
  options: GroupingOption[];
  value: string | null;
  onChange(groupingId: string): void;
  label?: string;
  hint?: string;
  error?: string;
}

export function GroupingField({
  label,
  hint,
  error,
  ...sheetProps
}: GroupingFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = useGroupings().byId.get(sheetProps.value ?? '');
  return (
    <>
      <SelectField
        label={label ?? t('staff.grouping')}
        hint={hint}
        error={error}
        valueText={
          selected
            ? joinDetails([selected.name, selected.denominationName])
            : null
        }
        onPress={() => setIsOpen(true)}
      />
      <GroupingSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        {...sheetProps}
      />
    </>
  );
}
