import { shareAsync } from 'expo-sharing';

import { systemShareService } from './share';

const mockContents = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory: string, name: string) => {
    const uri = `${directory}/${name}`;
    return { uri, create: jest.fn(), write: (content: string) => mockContents.set(uri, content) };
  }),
}));

test('shareFile writes the content to the cache and shares that file', async () => {
  await systemShareService.shareFile({ name: 'a.ics', mimeType: 'text/calendar', content: 'text' });

  expect(mockContents.get('file:///cache/a.ics')).toBe('text');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.ics', { mimeType: 'text/calendar' });
});
