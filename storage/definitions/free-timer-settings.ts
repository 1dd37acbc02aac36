import { freeTimerSettingsSchema, type FreeTimerSettings } from '@/lib/session/free-timer';
import type { RecordDefinition } from '@/storage/record-format';

export const freeTimerSettingsDefinition: RecordDefinition<FreeTimerSettings> = {
  name: 'freeTimerSettings',
  schema: freeTimerSettingsSchema,
};
