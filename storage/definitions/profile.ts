import { profileSchema, type Profile } from '@/lib/profile/schema';
import type { RecordDefinition } from '@/storage/record-format';

export const profileDefinition: RecordDefinition<Profile> = { name: 'profile', schema: profileSchema };
