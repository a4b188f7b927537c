import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffChurchSummary } from '../../api/types';
import { indexById } from '../../catalogue/catalogue';
import { getName, getTownName } from '../../catalogue/names';
import { sortChurchesByName } from '../../catalogue/sortChurchesByName';
import { SearchableChoiceSheet } from '../../components/staff/SearchableChoiceSheet';
import { SelectField } from '../../components/ui';
import { joinDetails } from '../../i18n/localizedText';
import { useLanguage } from '../../i18n/useLanguage';

interface SourceChurchFieldProps {
  churches: StaffChurchSummary[];
  value: string | null;
  onChange(churchId: string): void;
}

/** Offers the churches that have times. */
export function SourceChurchField({
  churches,
  value,
  onChange,
}: SourceChurchFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(
    () =>
      sortChurchesByName(
        { churches: indexById(churches.filter(church => church.hasTimes)) },
        language,
      ).map(church => ({
        value: church.id,
        label: getName(church, language),
        description: getTownName(church, language),
      })),
    [churches, language],
  );
  const selected = options.find(option => option.value === value);
  const label = t('bulk.actions.copy.source');
  return (
    <>
      <SelectField
        label={label}
        valueText={
          selected ? joinDetails([selected.label, selected.description]) : null
        }
        onPress={() => setIsOpen(true)}
      />
      <SearchableChoiceSheet
        isVisible={isOpen}
        title={label}
        options={options}
        checkedValues={value === null ? [] : [value]}
        onChoose={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
