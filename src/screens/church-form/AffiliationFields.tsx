import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/staff/ChoiceField';
import { GroupingField } from '../../components/staff/GroupingField';
import { Stack } from '../../components/ui';
import { useDenominations } from '../../staff/useDenominations';
import { useGroupings } from '../../staff/useGroupings';
import type { ChurchFieldsProps } from './churchValues';

/** A church takes its grouping's denomination, so that field only narrows the groupings. */
export function AffiliationFields({ form }: ChurchFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { inScope, byId } = useGroupings();
  const denominations = useDenominations();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'groupingId',
    rules: { required: t('staff.form.groupingRequired') },
  });
  const [chosenDenominationId, setChosenDenominationId] = useState<
    string | null
  >(null);
  const denominationId =
    byId.get(field.value)?.denomination.id ?? chosenDenominationId;

  function listGroupings(id: string | null): typeof inScope {
    return inScope.filter(
      option => id === null || option.denomination.id === id,
    );
  }

  function chooseDenomination(id: string): void {
    setChosenDenominationId(id);
    if (id !== denominationId) {
      const options = listGroupings(id);
      field.onChange(options.length === 1 ? options[0].grouping.id : '');
    }
  }

  return (
    <Stack gap="md">
      <ChoiceField
        label={t('staff.denomination')}
        options={denominations
          .filter(({ id }) => listGroupings(id).length > 0)
          .map(({ id, name }) => ({ value: id, label: name }))}
        value={denominationId}
        onChange={chooseDenomination}
      />
      <GroupingField
        options={listGroupings(denominationId)}
        value={field.value || null}
        hint={t('staff.form.groupingHint')}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </Stack>
  );
}
