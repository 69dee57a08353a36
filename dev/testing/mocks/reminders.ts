import { NativeModules } from 'react-native';

// The mock keeps scheduled requests by identifier, as both platforms do.
jest.mock('expo-notifications', () => {
  const requestsById = new Map();
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: jest.fn(),
    getAllScheduledNotificationsAsync: async () => [...requestsById.values()],
    scheduleNotificationAsync: jest.fn(async (request) => {
      if (request.trigger?.type) requestsById.set(request.identifier, request);
      return request.identifier;
    }),
    cancelScheduledNotificationAsync: async (identifier) => void requestsById.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => requestsById.clear(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  };
});

jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));

jest.mock('expo-widgets', () => ({
  createWidget: jest.fn((name, layout) => ({ name, layout, updateTimeline: jest.fn() })),
}));

// The Android modules of react-native-android-widget and datetimepicker, whose JavaScript runs unmocked.
Object.assign(NativeModules, {
  AndroidWidget: { getWidgetInfo: jest.fn(async () => []), drawWidgetById: jest.fn() },
  RNCTimePicker: { open: jest.fn() },
  RNCDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCMaterialDatePicker: {},
});
