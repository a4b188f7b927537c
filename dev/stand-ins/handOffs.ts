import type {
  FilePicker,
  LinkService,
  OutgoingFile,
  PickedFile,
  ShareService,
} from '../../src/platform/device';

export interface LinksStandIn extends LinkService {
  openedUrls: string[];
  appSettingsOpenCount: number;
  /** URLs that start with one of these are rejected, as if no app handled them. */
  unsupportedPrefixes: string[];
}

export function createLinks(): LinksStandIn {
  const links: LinksStandIn = {
    openedUrls: [],
    appSettingsOpenCount: 0,
    unsupportedPrefixes: [],
    async openUrl(url) {
      if (links.unsupportedPrefixes.some(prefix => url.startsWith(prefix))) {
        throw new Error(`No installed app handles url ${url}`);
      }
      links.openedUrls.push(url);
    },
    async openAppSettings() {
      links.appSettingsOpenCount += 1;
    },
  };
  return links;
}

export interface ShareStandIn extends ShareService {
  sharedTexts: string[];
  sharedFiles: OutgoingFile[];
}

export function createShare(): ShareStandIn {
  const sharedTexts: string[] = [];
  const sharedFiles: OutgoingFile[] = [];
  return {
    sharedTexts,
    sharedFiles,
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}

export interface FilePickerStandIn extends FilePicker {
  /** The result of each pick; null simulates a cancellation. */
  file: { name: string; base64: string; sizeBytes?: number | null } | null;
}

export function createFilePicker(): FilePickerStandIn {
  const filePicker: FilePickerStandIn = {
    file: null,
    async pickSpreadsheet(): Promise<PickedFile | null> {
      if (!filePicker.file) {
        return null;
      }
      const { name, base64, sizeBytes = atob(base64).length } = filePicker.file;
      return { name, sizeBytes, readBase64: async () => base64 };
    },
  };
  return filePicker;
}
