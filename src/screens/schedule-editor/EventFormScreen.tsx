import { MAX_LENGTHS } from '@naqous/domain';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { OneOffEvent } from '../../api/types';
import { FormTextField, Stack, Text } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../platform/services';
import { getBeirutDate } from '../../schedule/beirutTime';
import { MIDNIGHT } from '../../schedule/occurrence';
import type { ScheduleText } from '../../schedule/scheduleText';
import { useScheduleText } from '../../schedule/useScheduleText';
import { useNow } from '../../time/nowStore';
import { ChurchGate } from './ChurchGate';
import type { EditedChurch } from './editedChurch';
import { DateTimeField } from './forms/DateTimeField';
import { EventTypeField } from './forms/EventTypeField';
import {
  toOptionalText,
  toServiceFields,
  toServiceValues,
  type ServiceValues,
} from './forms/formValues';
import { OverrideField } from './forms/OverrideField';
import { RecordForm } from './forms/RecordForm';
import { ServiceDetailFields } from './forms/ServiceDetailFields';
import { useRecordEditor } from './forms/useRecordEditor';

type EventValues = ServiceValues & { date: string; note: string };
type EventFields = Omit<OneOffEvent, 'id' | 'churchId' | 'startAt' | 'version'>;

function toEventValues(event: OneOffEvent | undefined): EventValues {
  return {
    ...toServiceValues(event),
    date: event?.date ?? '',
    note: event?.note ?? '',
  };
}

function toEventFields(values: EventValues): EventFields {
  return {
    ...toServiceFields(values),
    date: values.date,
    note: toOptionalText(values.note),
  };
}

function formatMidnightHint(date: string, text: ScheduleText): string {
  return date === ''
    ? text.t('scheduleEditor.midnightStartsDay')
    : text.t('scheduleEditor.midnightHint', {
        nights: text.t('schedule.night', text.formatNightDays(date)),
      });
}

function EventForm({
  church,
  churchLabel,
  eventId,
}: EditedChurch & { eventId?: string }): ReactNode {
  const text = useScheduleText();
  const { t } = text;
  const { api } = useServices();
  const today = getBeirutDate(useNow());
  const event = church.events.find(({ id }) => id === eventId);
  const storedValues = toEventValues(event);
  const form = useForm({ defaultValues: storedValues });
  const { control } = form;
  const [date, startTime] = useWatch({ control, name: ['date', 'startTime'] });

  const editor = useRecordEditor<EventFields, EventValues>(
    { record: event, form, storedValues },
    {
      create: (id, fields, signal) =>
        api.POST('/events', {
          body: { ...fields, id, churchId: church.id },
          signal,
        }),
      update: (id, version, fields, signal) =>
        api.PUT('/events/{id}', {
          params: { path: { id } },
          body: { ...fields, version },
          signal,
        }),
      remove: (id, version, signal) =>
        api.DELETE('/events/{id}', {
          params: { path: { id }, query: { version } },
          signal,
        }),
    },
  );

  return (
    <RecordForm
      kind="event"
      churchLabel={churchLabel}
      form={form}
      editor={editor}
      toFields={toEventFields}
    >
      <Stack>
        <EventTypeField />
        <DateTimeField
          control={control}
          name="date"
          mode="date"
          label={t('scheduleEditor.fields.date')}
          hint={
            date && date < today ? t('scheduleEditor.event.past') : undefined
          }
        />
        <DateTimeField
          control={control}
          name="startTime"
          mode="time"
          label={text.appendTimeZone(t('scheduleEditor.fields.startTime'))}
          hint={
            startTime === MIDNIGHT ? formatMidnightHint(date, text) : undefined
          }
        />
        <OverrideField />
      </Stack>
      <Stack>
        <Text role="heading" variant="subheading">
          {t('scheduleEditor.sections.details')}
        </Text>
        <ServiceDetailFields isLanguageOptional />
        <FormTextField
          control={control}
          name="note"
          label={t('scheduleEditor.fields.note')}
          isOptional
          maxLength={MAX_LENGTHS.note}
          enterKeyHint="done"
        />
      </Stack>
    </RecordForm>
  );
}

export function EventFormScreen({
  route: { params },
}: RootScreenProps<'EventForm'>): ReactNode {
  return (
    <ChurchGate churchId={params.churchId}>
      {edited => <EventForm {...edited} eventId={params.eventId} />}
    </ChurchGate>
  );
}
