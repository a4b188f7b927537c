import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { hasErrorCode } from '../../../api/ApiError';
import { Dialog, Text } from '../../../components/ui';
import { useServices } from '../../../platform/services';
import { useScheduleText } from '../../../schedule/useScheduleText';
import { useNow } from '../../../time/nowStore';
import type { EditedChurch } from '../editedChurch';
import { RecordForm } from '../forms/RecordForm';
import { useRecordEditor } from '../forms/useRecordEditor';
import { RuleFormFields } from './RuleFormFields';
import {
  toRuleFields,
  toRuleValues,
  type RuleFields,
  type RuleValues,
} from './ruleValues';

type RuleWrite = RuleFields & { deleteOrphanedExceptions?: boolean };

const RECURRENCE_FIELDS = [
  'preset',
  'weekdays',
  'weeksOfMonth',
  'dayOfMonth',
  'seasonStart',
  'seasonEnd',
  'overrideLevel',
] as const;

export function RuleForm({
  church,
  denomination,
  churchLabel,
  ruleId,
}: EditedChurch & { ruleId?: string }): ReactNode {
  const text = useScheduleText();
  const now = useNow();
  const { api } = useServices();
  const calendar = denomination.easterCalendar;
  const rule = church.rules.find(({ id }) => id === ruleId);
  const storedValues = toRuleValues(rule, calendar);
  const form = useForm({ defaultValues: storedValues });

  const editor = useRecordEditor<RuleWrite, RuleValues>(
    { record: rule, form, storedValues, linkedFields: RECURRENCE_FIELDS },
    {
      create: (id, fields, signal) =>
        api.POST('/rules', {
          body: { ...fields, id, churchId: church.id },
          signal,
        }),
      update: (id, version, fields, signal) =>
        api.PUT('/rules/{id}', {
          params: { path: { id } },
          body: { ...fields, version },
          signal,
        }),
      remove: (id, version, signal) =>
        api.DELETE('/rules/{id}', {
          params: { path: { id }, query: { version } },
          signal,
        }),
    },
  );
  const { error, reset } = editor.saveWrite;
  const orphanedDates = hasErrorCode(error, 'orphaned_exceptions')
    ? (error.body?.orphanedDates ?? [])
    : [];

  return (
    <>
      <RecordForm
        kind="rule"
        churchLabel={churchLabel}
        form={form}
        editor={editor}
        toFields={toRuleFields}
      >
        <RuleFormFields calendar={calendar} />
      </RecordForm>
      <Dialog
        isVisible={orphanedDates.length > 0}
        title={text.t('scheduleEditor.orphans.title')}
        message={text.t('scheduleEditor.orphans.message')}
        confirmLabel={text.t('scheduleEditor.orphans.confirm')}
        cancelLabel={text.t('common.discard.cancel')}
        isDestructive
        onConfirm={() =>
          editor.save({
            ...toRuleFields(form.getValues()),
            deleteOrphanedExceptions: true,
          })
        }
        onCancel={reset}
      >
        {orphanedDates.map(date => (
          <Text key={date} weight="medium">
            {text.formatDistantDate(date, now)}
          </Text>
        ))}
      </Dialog>
    </>
  );
}
