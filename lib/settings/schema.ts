import { z } from 'zod';

export const settingsSchema = z.object({
  /** When false, the timer plays beeps and does not speak. */
  isVoiceEnabled: z.boolean(),
  /** Silences speech and beeps without changing `cueVolume`. */
  isMuted: z.boolean(),
  cueVolume: z.number().min(0).max(1),
  /** Local notifications also require a permission, which only the Settings toggle requests. */
  areRemindersEnabled: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  isVoiceEnabled: true,
  isMuted: false,
  cueVolume: 1,
  areRemindersEnabled: true,
};
