import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ShareService } from '../share';

const getShareDirectory = () => new Directory(Paths.cache, 'shared-files');

export const systemShareService: ShareService = {
  async shareFile({ name, mimeType, content }) {
    // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
    const file = new File(getShareDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  clearCache() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};
