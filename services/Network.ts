import { configure, refresh } from '@react-native-community/netinfo';

export interface Network {
  isOffline(): Promise<boolean>;
}

export function createNetInfoNetwork(): Network {
  // By default netinfo polls a Google address on iOS. The app contacts only its own backend.
  configure({ reachabilityShouldRun: () => false });
  // `refresh` asks the platform each time; netinfo's cached state misses events in some browsers.
  return { isOffline: async () => (await refresh()).isConnected === false };
}
