// Mocks expo-linking, Reanimated and Gesture Handler. It must load before expo-router does.
import 'expo-router/testing-library';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

beforeEach(() => {
  jest.clearAllMocks();
});
