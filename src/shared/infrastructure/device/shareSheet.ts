import Share from 'react-native-share';
import type { ShareSheet } from '@/shared/ports';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  // The recipient sees the name of the file on disk, which `downloadFile` sets.
  async shareFile({ uri, name, contentType }) {
    await Share.open({
      url: uri,
      type: contentType,
      subject: name,
      failOnCancel: false,
    });
  },
};
