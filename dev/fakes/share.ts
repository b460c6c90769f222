import type { ShareService, TextFile } from '@/services/share';

export function createFakeShareService(): ShareService & { sharedFiles: TextFile[] } {
  const sharedFiles: TextFile[] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
    },
    clearCache() {
      sharedFiles.length = 0;
    },
  };
}
