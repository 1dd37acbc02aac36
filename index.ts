import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/app-root';
import { createDeviceServices } from '@/services/services';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(AppRoot, { services }));
