import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callApi } from '../../api/callApi';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../platform/services';
import { FILE_TIMEOUT_MS } from './importReport';

export interface FileRequest {
  kind: 'template' | 'export';
  format: 'xlsx' | 'csv';
}

/** Fetches a file in the app's language and hands it to the share sheet. */
export function useFileDownload(): UseMutationResult<void, Error, FileRequest> {
  const { api, share } = useServices();
  const language = useLanguage();
  return useMutation({
    async mutationFn({ kind, format }: FileRequest) {
      const file = await callApi(
        signal =>
          api.GET(`/staff/spreadsheets/${kind}`, {
            params: { query: { format, language } },
            signal,
          }),
        FILE_TIMEOUT_MS,
      );
      await share.shareFile(file);
    },
  });
}
