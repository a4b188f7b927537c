import { decodeGazetteer, getBuiltInPlaces, type Place } from '@naqous/domain';
import type { FilePicker, PickedFile } from '../../src/platform/device';
import type { StorageItems } from '../stand-ins/storage';

/** Falls back to the built-in list when the geodata has not been built. */
export async function loadPlaces(): Promise<Place[]> {
  const response = await fetch('/geodata/gazetteer.json');
  return response.ok
    ? decodeGazetteer(await response.json())
    : getBuiltInPlaces();
}

/** Stored items win over `initialItems`, so a reload equals a relaunch. */
export function seedStorage(
  storage: Storage,
  initialItems: StorageItems = {},
): StorageItems {
  for (const [key, value] of Object.entries(initialItems)) {
    storage[key] ??= value;
  }
  return storage;
}

function readBase64(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export const browserFilePicker: FilePicker = {
  pickSpreadsheet: () =>
    new Promise<PickedFile | null>(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.csv,.xlsx';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                sizeBytes: file.size,
                readBase64: () => readBase64(file),
              }
            : null,
        );
      };
      input.click();
    }),
};
