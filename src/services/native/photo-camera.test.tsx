import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { pressButton } from '../../../dev/testing/press-button';
import { renderComponent } from '../../../dev/testing/render-component';
import { PhotoCamera } from './photo-camera';

const mockPermission = { granted: true, canAskAgain: false };
const mockRefreshPermission = jest.fn();
const mockTakePicture = jest.fn();

jest.mock('./photo-images', () => ({ resizeImage: async (uri: string) => `${uri}?resized` }));
jest.mock('expo-camera', () => ({
  useCameraPermissions: () => [mockPermission, jest.fn(), mockRefreshPermission],
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = mockTakePicture;
    componentDidMount = () => this.props.onCameraReady();
    render = () => null;
  },
}));

beforeEach(() => {
  mockPermission.granted = true;
});

test('the shutter returns the resized picture', async () => {
  const onCapture = jest.fn();
  mockTakePicture.mockResolvedValue({ uri: 'file:///camera.jpg' });
  await renderComponent(() => <PhotoCamera onCapture={onCapture} />);

  await pressButton('Capture photo');

  await waitFor(() => expect(onCapture).toHaveBeenCalledWith('file:///camera.jpg?resized'));
});

test('a failed capture shows an error', async () => {
  mockTakePicture.mockRejectedValue(new Error('Capture failed'));
  await renderComponent(() => <PhotoCamera onCapture={jest.fn()} />);

  await pressButton('Capture photo');

  expect(await screen.findByText('The photo wasn’t taken. Try again.')).toBeOnTheScreen();
});

test('a denied permission links to the system settings', async () => {
  mockPermission.granted = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderComponent(() => <PhotoCamera onCapture={jest.fn()} />);

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('reads the permission again on return from the system settings', async () => {
  mockPermission.granted = false;
  AppState.addEventListener.mockClear();
  await renderComponent(() => <PhotoCamera onCapture={jest.fn()} />);

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(mockRefreshPermission).toHaveBeenCalledTimes(1);
});
