import { settingsSchema, type Settings } from '@/lib/settings/schema';
import type { RecordDefinition } from '@/storage/record-format';

export const settingsDefinition: RecordDefinition<Settings> = { name: 'settings', schema: settingsSchema };
