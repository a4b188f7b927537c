import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StaffUser } from '../../api/types';
import { SearchableChoiceSheet } from '../../components/staff/SearchableChoiceSheet';
import { toGroupingChoice } from '../../components/staff/toGroupingChoice';
import { SelectField } from '../../components/ui';
import { useGroupings } from '../../staff/useGroupings';
import { SegmentedField } from './SegmentedField';
import { useAssignmentText } from './useAssignmentText';

export type StaffValues = Pick<StaffUser, 'email' | 'role' | 'groupingIds'>;

const ROLES = ['editor', 'admin'] as const;

export function AssignmentFields({
  control,
}: {
  control: Control<StaffValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { all } = useGroupings();
  const formatAssignment = useAssignmentText();
  const [isChoosing, setIsChoosing] = useState(false);
  const role = useWatch({ control, name: 'role' });
  const { field: groupingIds, fieldState } = useController({
    control,
    name: 'groupingIds',
    rules: {
      validate: (ids, values) =>
        values.role === 'admin' ||
        ids.length > 0 ||
        t('admin.staff.groupingsRequired'),
    },
  });

  function toggleGrouping(toggledId: string): void {
    const ids = groupingIds.value;
    groupingIds.onChange(
      ids.includes(toggledId)
        ? ids.filter(id => id !== toggledId)
        : [...ids, toggledId],
    );
  }

  return (
    <>
      <SegmentedField
        control={control}
        name="role"
        label={t('admin.staff.role')}
        hint={t(`admin.staff.roleHints.${role}`)}
        options={ROLES.map(value => ({
          value,
          label: t(`staff.roles.${value}`),
        }))}
      />
      {role === 'editor' && (
        <SelectField
          label={t('admin.groupings.title')}
          error={fieldState.error?.message}
          valueText={formatAssignment(groupingIds.value)}
          onPress={() => setIsChoosing(true)}
        />
      )}
      <SearchableChoiceSheet
        isVisible={isChoosing}
        title={t('admin.groupings.title')}
        role="checkbox"
        options={all.map(toGroupingChoice)}
        checkedValues={groupingIds.value}
        onChoose={toggleGrouping}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
