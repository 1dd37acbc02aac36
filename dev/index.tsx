import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { AppRoot } from '@/app-root';
import { createDeviceServices, type Services } from '@/services/services';

import { DEV_API_PORT } from './api-port';
import { BillingCommands } from './billing-commands';
import { createFakeBilling } from './fake-billing';
import { SampleHistoryCommands } from './sample-history-commands';
import { createDevSessionServices } from './session-services';

/** The dev API runs on the host that serves the bundle. */
function getDevApiUrl(): string {
  const hostname = Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${hostname ?? 'localhost'}:${DEV_API_PORT}`;
}

const deviceServices = createDeviceServices(getDevApiUrl());
const { billing, controls } = createFakeBilling(deviceServices.keyValueStorage);
const services: Services = { ...deviceServices, ...createDevSessionServices(deviceServices), billing };

registerRootComponent(() => (
  <AppRoot services={services}>
    <SampleHistoryCommands />
    <BillingCommands controls={controls} />
  </AppRoot>
));
