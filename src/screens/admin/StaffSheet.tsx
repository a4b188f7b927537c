import { isValidEmail, MAX_LENGTHS } from '@naqous/domain';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createUuid } from '../../api/createUuid';
import type { StaffUser } from '../../api/types';
import { SaveBar } from '../../components/staff/SaveBar';
import { SessionSheet } from '../../components/staff/SessionSheet';
import { FormTextField, showToast } from '../../components/ui';
import { isolateLeftToRight } from '../../i18n/localizedText';
import { useServices } from '../../platform/services';
import { showFieldErrors } from '../../staff/showFieldErrors';
import { useConflictResolution } from '../../staff/useConflictResolution';
import { useStaffWrite } from '../../staff/useStaffWrite';
import { AssignmentFields, type StaffValues } from './AssignmentFields';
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
  // Fixed at opening, so that saving never reinstates a member whom another admin has just revoked.
  const [mode] = useState(getMode(member));
  const form = useForm({ defaultValues: toValues(member) });

  const write = useStaffWrite(
    (
      { email, version, ...assignment }: StaffValues & { version?: number },
      signal,
    ) =>
      member && version !== undefined
        ? api.PUT('/admin/staff/{id}', {
            params: { path: { id: member.id } },
            body: { ...assignment, version },
            signal,
          })
        : api.POST('/admin/staff', {
            // The server recognizes a retry by its address, and refuses a known id with another one.
            body: { ...assignment, id: createUuid(), email: email.trim() },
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
  const { version, loadLatest } = useConflictResolution({
    form,
    write,
    latestVersion: mode === 'edit' ? member?.version : undefined,
    latestValues: toValues(member),
  });
  const saveMember = form.handleSubmit(values =>
    write.mutate(
      { ...values, version },
      { onError: error => showFieldErrors(form, error, t) },
    ),
  );

  return (
    <SessionSheet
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
          id={member.id}
          name={member.email}
          onRemoved={onClose}
        />
      )}
    </SessionSheet>
  );
}
