import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Root } from '@/Root';
import { runInBackground, sleep } from '@/utils/async';

import type { DevSettings } from './dev-settings';
import { readDevSettings, writeDevSettings } from './dev-settings-storage';
import { createDevServices, type DevServices } from './DevServices';
import { DevPanel, type RestartApp } from './panel/DevPanel';

interface Launch {
  settings: DevSettings;
  services: DevServices;
}

/** The app on stand-ins, with the dev panel over it. */
export function DevRoot(): ReactNode {
  const [launch, setLaunch] = useState<Launch | null>(null);

  useEffect(() => {
    const launching = readDevSettings().then((settings) =>
      setLaunch({ settings, services: createDevServices(settings) }),
    );
    runInBackground('Reading the dev settings', launching);
  }, []);

  const restartApp: RestartApp = async (settings, prepare) => {
    setLaunch(null);
    const services = createDevServices(settings);
    await writeDevSettings(settings);
    // One macrotask lets the app unmount and close its storage before that is replaced.
    await sleep(0);
    await prepare?.(services);
    setLaunch({ settings, services });
  };

  if (!launch) return null;
  return (
    <View style={{ flex: 1 }}>
      <DevPanel {...launch} restartApp={restartApp} />
      <Root services={launch.services} />
    </View>
  );
}
