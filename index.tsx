import { registerRootComponent } from 'expo';

import { Root } from '@/Root';
import { createDeviceServices } from '@/services/DeviceServices';
import { createFirebaseBackend } from '@/services/FirebaseBackend';
import type { Services } from '@/services/Services';

const services: Services = {
  ...createDeviceServices(),
  backend: createFirebaseBackend({ projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID }),
};

registerRootComponent(() => <Root services={services} />);
