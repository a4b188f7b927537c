import type { ReportTopic } from '@naqous/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import { callApi } from '../../api/callApi';
import { createUuid } from '../../api/createUuid';
import { describeError } from '../../api/describeError';
import { showToast } from '../../components/ui';
import { useServices } from '../../platform/services';

interface ReportValues {
  topic: ReportTopic;
  message: string;
}

export function useReportForm(churchId: string): {
  form: UseFormReturn<ReportValues>;
  submit(): Promise<void>;
} {
  const { t } = useTranslation();
  const { api } = useServices();
  // One id per form, so that a retry after a timeout makes no second report.
  const [id] = useState(createUuid);
  const form = useForm<ReportValues>({
    defaultValues: { topic: 'time', message: '' },
  });

  async function sendReport({ topic, message }: ReportValues): Promise<void> {
    const body = { id, churchId, topic, message: message.trim() };
    try {
      await callApi(signal => api.POST('/reports', { body, signal }));
      showToast(t('church.report.sent'));
    } catch (error) {
      form.setError('root', {
        message: hasErrorCode(error, 'unreachable')
          ? t('church.report.failed')
          : describeError(error, t),
      });
    }
  }

  return { form, submit: form.handleSubmit(sendReport) };
}
