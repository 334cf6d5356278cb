import ShareSheet from 'react-native-share';

import type { Share } from '../types';

export const share: Share = {
  async shareFiles(fileUrls) {
    // On Android `urls` sends ACTION_SEND_MULTIPLE, which hides the apps that accept only one file.
    const content = fileUrls.length === 1 ? { url: fileUrls[0] } : { urls: fileUrls };
    const { success } = await ShareSheet.open({ ...content, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  },

  async shareText(message) {
    await ShareSheet.open({ message, failOnCancel: false });
  },
};
