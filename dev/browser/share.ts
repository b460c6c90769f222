import type { ShareService } from '@/services/share';

/** Downloads the file, since a desktop browser has no share sheet. */
export const downloadShareService: ShareService = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  clearCache() {},
};
