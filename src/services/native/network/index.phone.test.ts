import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createNativeNetworkServices } from '.';

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'project';
});

it('has no Firebase without settings', () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = '';

  expect(createNativeNetworkServices().getFirebase()).toBeNull();
});

it('does not start Firebase at launch', () => {
  createNativeNetworkServices();

  expect(initializeApp).not.toHaveBeenCalled();
});

it('starts one Firebase app from the settings', () => {
  const { getFirebase } = createNativeNetworkServices();

  getFirebase();
  getFirebase();

  expect(initializeApp.mock.calls).toEqual([[{ apiKey: 'key', projectId: 'project' }]]);
});

it('keeps the signed-in user in AsyncStorage', () => {
  createNativeNetworkServices().getFirebase();

  expect(getReactNativePersistence).toHaveBeenCalledWith(AsyncStorage);
});
