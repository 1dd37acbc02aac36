import AsyncStorage from '@react-native-async-storage/async-storage';

import { storeBillingModule } from '@/modules/store-billing';

import { createStoreBilling, type Billing } from './billing';
import { createCueAudio, type CueAudio } from './cue-audio';
import { createImageFiles, type ImageFiles } from './image-files';
import type { KeyValueStorage } from './key-value-storage';
import { createNotifications, type Notifications } from './notifications';
import { createParseClient, type ParseClient } from './parse-client';

/** The adapters that an entry point or a test can replace. */
export type Services = {
  keyValueStorage: KeyValueStorage;
  billing: Billing;
  parseClient: ParseClient;
  imageFiles: ImageFiles;
  cueAudio: CueAudio;
  notifications: Notifications;
};

export function createDeviceServices(apiUrl: string | undefined): Services {
  return {
    keyValueStorage: AsyncStorage,
    billing: createStoreBilling(storeBillingModule),
    parseClient: createParseClient(apiUrl),
    imageFiles: createImageFiles(),
    cueAudio: createCueAudio(),
    notifications: createNotifications(),
  };
}
