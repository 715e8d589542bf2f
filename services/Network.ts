import { configure, NetInfoStateType, refresh } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

export interface Network {
  isOffline(): Promise<boolean>;
}

export function createNetInfoNetwork(): Network {
  // By default netinfo polls a Google address on iOS. The app contacts only its own backend.
  configure({ reachabilityShouldRun: () => false });
  return {
    async isOffline() {
      // `refresh` asks the platform each time; netinfo's cached state misses events in some browsers.
      const { type, isConnected } = await refresh();
      // A phone reports `isConnected: false` while the type is still unknown, as it is at launch.
      return Platform.OS === 'web' ? isConnected === false : type === NetInfoStateType.none;
    },
  };
}
