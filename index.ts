import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/app-root';
import { API_URL } from '@/constants/build-settings';
import { createDeviceServices } from '@/services/services';

const services = createDeviceServices(API_URL);

registerRootComponent(() => createElement(AppRoot, { services }));
