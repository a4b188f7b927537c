import { Share } from 'react-native';
import FileShare from 'react-native-share';
import type { ShareService } from '../platform/device';

export const share: ShareService = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ name, mimeType, base64 }) {
    await FileShare.open({
      // With the singular `url` and `filename`, Android appends a second extension.
      urls: [`data:${mimeType};base64,${base64}`],
      filenames: [name],
      type: mimeType,
      // The library's FileProvider does not cover the external cache directory.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
