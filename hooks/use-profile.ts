import { useStore } from 'zustand';

import { DEFAULT_PROFILE_VALUES, type ProfileValues } from '@/lib/profile/schema';
import { createId } from '@/services/create-id';
import { profileDefinition } from '@/storage/definitions/profile';

import { useDocument } from './use-storage';

/** Returns the stored profile, or the defaults before onboarding. */
export function useProfile() {
  const { document, value, isLoaded } = useDocument(profileDefinition);
  const hasUnreadableProfile = useStore(document.store, (state) => state.unreadableIds.size > 0);
  const profile: ProfileValues = value ?? DEFAULT_PROFILE_VALUES;

  const updateProfile = (changes: Partial<ProfileValues>) =>
    document.update((current) => ({
      ...(current ?? { ...DEFAULT_PROFILE_VALUES, id: createId(), createdAt: new Date().toISOString() }),
      ...changes,
    }));

  return { profile, updateProfile, isLoaded, isOnboarded: value !== undefined || hasUnreadableProfile };
}
