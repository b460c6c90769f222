/* global jest */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('socket.io-client', () => ({
  io: jest.fn(() => ({
    on: jest.fn().mockReturnThis(),
    onAny: jest.fn().mockReturnThis(),
    connect: jest.fn().mockReturnThis(),
    disconnect: jest.fn().mockReturnThis(),
  })),
}));
