import { isValidEmail, MAX_LENGTHS } from '@naqous/domain';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createUuid } from '../../api/createUuid';
import type { StaffUser } from '../../api/types';
import { SaveBar } from '../../components/staff/SaveBar';
import { FormTextField, showToast } from '../../components/ui';
import { isolateLeftToRight } from '../../i18n/localizedText';
import { useServices } from '../../platform/services';
import { showFieldErrors } from '../../staff/showFieldErrors';
import { useBaseVersion } from '../../staff/useBaseVersion';
import { useStaffWrite } from '../../staff/useStaffWrite';
import { AssignmentFields, type StaffValues } from './AssignmentFields';
import { FormSheet } from './FormSheet';
import { RemoveRecordButton } from './RemoveRecordButton';

interface StaffSheetProps {
  /** Absent for an invitation. A revoked member is reinstated by a new invitation. */
  member?: StaffUser;
  onClose(): void;
}

function toValues(member: StaffUser | undefined): StaffValues {
  return {
    email: member?.email ?? '',
    role: member?.role ?? 'editor',
    groupingIds: member?.groupingIds ?? [],
  };
}

function getMode(
  member: StaffUser | undefined,
): 'invite' | 'reinstate' | 'edit' {
  if (!member) {
    return 'invite';
  }
  return member.status === 'revoked' ? 'reinstate' : 'edit';
}

export function StaffSheet({ member, onClose }: StaffSheetProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const [id] = useState(() => member?.id ?? createUuid());
  // Fixed at opening, so that saving never reinstates a member whom another admin has just revoked.
  const [mode] = useState(getMode(member));
  const form = useForm({ defaultValues: toValues(member) });

  const write = useStaffWrite(
    (
      { email, version, ...assignment }: StaffValues & { version?: number },
      signal,
    ) =>
      version === undefined
        ? api.POST('/admin/staff', {
            body: { ...assignment, id, email: email.trim() },
            signal,
          })
        : api.PUT('/admin/staff/{id}', {
            params: { path: { id } },
            body: { ...assignment, version },
            signal,
          }),
    {
      onSuccess({ email }) {
        showToast(
          mode === 'edit'
            ? t('staff.saved')
            : t('admin.staff.invited', { email: isolateLeftToRight(email) }),
        );
        onClose();
      },
    },
  );
  const version = useBaseVersion(
    mode === 'edit' ? member?.version : undefined,
    write.error,
  );
  const saveMember = form.handleSubmit(values =>
    write.mutate(
      { ...values, version },
      { onError: error => showFieldErrors(form, error, t) },
    ),
  );

  function loadLatest(): void {
    form.reset(toValues(member));
    write.reset();
  }

  return (
    <FormSheet
      title={
        member ? isolateLeftToRight(member.email) : t('admin.staff.invite')
      }
      subtitle={
        member
          ? t(`admin.staff.statuses.${member.status}`)
          : t('admin.staff.inviteHint')
      }
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SaveBar
          label={t(`admin.staff.submit.${mode}`)}
          write={write}
          onSave={saveMember}
          onLoadLatest={loadLatest}
        />
      }
    >
      {!member && (
        <FormTextField
          control={form.control}
          name="email"
          rules={{
            validate: (_, { email }) =>
              isValidEmail(email.trim()) || t('errors.fields.invalid_email'),
          }}
          label={t('auth.email')}
          textDirection="ltr"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_LENGTHS.email}
        />
      )}
      <AssignmentFields control={form.control} />
      {member && mode === 'edit' && (
        <RemoveRecordButton
          recordType="staff"
          id={id}
          name={member.email}
          onRemoved={onClose}
        />
      )}
    </FormSheet>
  );
}
