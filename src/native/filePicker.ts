import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type { FilePicker } from '../platform/device';

/** Android's file providers often label a CSV file as Excel or as plain text. */
const SPREADSHEET_TYPES = [
  types.xlsx,
  types.csv,
  types.xls,
  types.plainText,
].flat();

async function readBase64(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    try {
      const [{ name, size, uri }] = await pick({ type: SPREADSHEET_TYPES });
      return {
        name: name ?? '',
        sizeBytes: size,
        readBase64: () => readBase64(uri),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
