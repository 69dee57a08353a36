// Both packages need their native modules as soon as they are imported.
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('react-native-quick-crypto', () => ({ pbkdf2: jest.requireActual('node:crypto').pbkdf2 }));
