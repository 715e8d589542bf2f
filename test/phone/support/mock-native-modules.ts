// Mocks expo-linking, Reanimated and Gesture Handler. It must load before expo-router does.
import 'expo-router/testing-library';
import { NativeModules } from 'react-native';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// On Android, importing datetimepicker throws unless all four of its native modules exist.
Object.assign(NativeModules, {
  RNCTimePicker: { open: jest.fn(), dismiss: jest.fn(async () => true) },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

beforeEach(() => {
  jest.clearAllMocks();
});
