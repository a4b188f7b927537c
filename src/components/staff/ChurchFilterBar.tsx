import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CHURCH_FLAGS } from '../../staff/churchFlags';
import type { ChurchFilter } from '../../staff/useChurchFilter';
import { useGroupings } from '../../staff/useGroupings';
import { Chip, ChipRow, SearchField, type Choice } from '../ui';
import { SearchableChoiceSheet } from './SearchableChoiceSheet';
import { toGroupingChoice } from './toGroupingChoice';

export function ChurchFilterBar({
  filter,
}: {
  filter: ChurchFilter;
}): ReactNode {
  const { t } = useTranslation();
  const { inScope } = useGroupings();
  const { criteria, update } = filter;
  return (
    <>
      <SearchField
        placeholder={t('staff.filter.placeholder')}
        value={criteria.query}
        onChangeText={query => update({ query })}
      />
      <ChipRow isScrollable>
        <CriterionChip
          title={t('staff.filter.district')}
          listOptions={() => filter.listDistricts()}
          value={criteria.district}
          onChange={district => update({ district, town: null })}
        />
        <CriterionChip
          title={t('staff.filter.town')}
          listOptions={() => filter.listTowns(criteria.district)}
          value={criteria.town}
          onChange={town => update({ town })}
        />
        {inScope.length > 1 && (
          <CriterionChip
            title={t('staff.grouping')}
            listOptions={() => inScope.map(toGroupingChoice)}
            value={criteria.groupingId}
            onChange={groupingId => update({ groupingId })}
          />
        )}
        <CriterionChip
          title={t('staff.filter.status')}
          listOptions={() =>
            CHURCH_FLAGS.map(flag => ({
              value: flag,
              label: t(`staff.flags.${flag}`),
            }))
          }
          value={criteria.flag}
          onChange={flag => update({ flag })}
        />
      </ChipRow>
    </>
  );
}

interface CriterionChipProps<Value> {
  title: string;
  /** Called only once the chip is used, since listing districts is slow. */
  listOptions(): Choice<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

function CriterionChip<Value extends string>({
  title,
  listOptions,
  value,
  onChange,
}: CriterionChipProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = isOpen || value !== null ? listOptions() : [];
  const selected = options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={selected?.label ?? title}
        accessibilityLabel={selected ? `${title}: ${selected.label}` : title}
        isSelected={value !== null}
        trailingIcon={ChevronDown}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <SearchableChoiceSheet<Value | null>
        isVisible={isOpen}
        title={title}
        options={[{ value: null, label: t('staff.filter.any') }, ...options]}
        checkedValues={[value]}
        onChoose={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
