import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { UiProviders } from '@/components/ui-providers';
import { ServicesProvider } from '@/services/services';
import { DataProviders } from '@/sync/data-providers';

import { installFakeApi } from '../../../../dev/testing/fake-api';
import { pressButton } from '../../../../dev/testing/press-button';
import { createFakeServices } from '../../../../dev/testing/render-app';
import { useProfile } from '../api/use-profile';
import { useSignOut } from './use-sign-out';

function AccountControls() {
  const { profile, updateProfile } = useProfile();
  return (
    <>
      <Text>{profile?.displayName ?? 'Guest'}</Text>
      <Button label="Rename" onPress={() => updateProfile({ displayName: 'Sam' })} />
      <Button label="Leave" onPress={useSignOut()} />
    </>
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  installFakeApi({
    'GET /me': { displayName: 'Pat' },
    'PATCH /me': new Response('', { status: 503 }),
  });
  render(
    <ServicesProvider value={createFakeServices(true)}>
      <DataProviders>
        <UiProviders>
          <AccountControls />
        </UiProviders>
      </DataProviders>
    </ServicesProvider>,
  );
  await screen.findByText('Pat');
});

test('confirming signs out and removes the profile', async () => {
  await pressButton('Leave');
  await pressButton('Sign out');

  expect(await screen.findByText('Guest')).toBeOnTheScreen();
});

test('an unsent write is named in a warning, and staying signed in keeps it', async () => {
  await pressButton('Rename');
  await screen.findByText('Sam');

  await pressButton('Leave');
  await screen.findByText('1 change hasn’t synced');
  await pressButton('Stay signed in');

  expect(await screen.findByText('Sam')).toBeOnTheScreen();
});
