import { MAX_SPREADSHEET_BYTES, MAX_SPREADSHEET_SIZE_MB } from '@naqous/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../api/callApi';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../platform/services';
import { useStaffWrite, type WriteState } from '../../staff/useStaffWrite';
import { FILE_TIMEOUT_MS, type ImportReport } from './importReport';

interface ChosenFile {
  name: string;
  base64: string;
}

export interface SpreadsheetImport {
  fileName: string | null;
  /** Why the last pick gave no file to check. */
  pickFailure: string | null;
  checkError: Error | null;
  /** The dry run's report, until the import gives its own. */
  report: ImportReport | undefined;
  write: WriteState;
  pickFile(): void;
  checkAgain(): void;
  confirm(): void;
  reset(): void;
}

export function useSpreadsheetImport(): SpreadsheetImport {
  const { t } = useTranslation();
  const language = useLanguage();
  const { api, filePicker } = useServices();
  const [file, setFile] = useState<ChosenFile | null>(null);
  const [pickFailure, setPickFailure] = useState<string | null>(null);

  const sendFile = (
    { base64 }: ChosenFile,
    dryRun: boolean,
    signal: AbortSignal,
  ) =>
    api.POST('/staff/spreadsheets/import', {
      body: { base64, dryRun, language },
      signal,
    });
  const check = useMutation({
    mutationFn: (chosenFile: ChosenFile) =>
      callApi(signal => sendFile(chosenFile, true, signal), FILE_TIMEOUT_MS),
  });
  const write = useStaffWrite(
    (chosenFile: ChosenFile, signal) => sendFile(chosenFile, false, signal),
    { timeoutMs: FILE_TIMEOUT_MS },
  );

  function reset(): void {
    setFile(null);
    setPickFailure(null);
    check.reset();
    write.reset();
  }

  async function pickAndCheckFile(): Promise<void> {
    const pickedFile = await filePicker.pickSpreadsheet();
    if (!pickedFile) {
      return;
    }
    reset();
    if ((pickedFile.sizeBytes ?? 0) > MAX_SPREADSHEET_BYTES) {
      setPickFailure(
        t('bulk.issues.file_too_large', { sizeMb: MAX_SPREADSHEET_SIZE_MB }),
      );
      return;
    }
    const chosenFile = {
      name: pickedFile.name || t('bulk.spreadsheet.unnamedFile'),
      base64: await pickedFile.readBase64(),
    };
    setFile(chosenFile);
    check.mutate(chosenFile);
  }

  function showReadFailure(): void {
    reset();
    setPickFailure(t('bulk.spreadsheet.unreadable'));
  }

  return {
    fileName: file?.name ?? null,
    pickFailure,
    checkError: check.error,
    report: write.data ?? check.data,
    write,
    pickFile: () => pickAndCheckFile().catch(showReadFailure),
    checkAgain: () => file && check.mutate(file),
    confirm: () => file && write.mutate(file),
    reset,
  };
}
