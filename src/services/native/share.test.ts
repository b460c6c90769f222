import { shareAsync } from 'expo-sharing';

import { systemShareService } from './share';

const mockContents = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((parent: string, name: string) => {
    const uri = `${parent}/${name}`;
    const listFiles = () => [...mockContents.keys()].filter((key) => key.startsWith(`${uri}/`));
    const deleteFiles = () => listFiles().forEach((key) => mockContents.delete(key));
    return { uri, exists: listFiles().length > 0, delete: deleteFiles };
  }),
  File: jest.fn((directory: { uri: string }, name: string) => {
    const uri = `${directory.uri}/${name}`;
    return { uri, create: jest.fn(), write: (content: string) => mockContents.set(uri, content) };
  }),
}));

test('shareFile writes the content to the cache and shares that file', async () => {
  await systemShareService.shareFile({ name: 'a.ics', mimeType: 'text/calendar', content: 'text' });

  expect(mockContents.get('file:///cache/shared-files/a.ics')).toBe('text');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared-files/a.ics', {
    mimeType: 'text/calendar',
  });
});

test('clearCache deletes the shared files', async () => {
  await systemShareService.shareFile({
    name: 'a.json',
    mimeType: 'application/json',
    content: '{}',
  });

  systemShareService.clearCache();

  expect(mockContents.size).toBe(0);
});
