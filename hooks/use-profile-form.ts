import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { getProfileFormInput, profileFormSchema } from '@/lib/profile/form';

import { useProfile } from './use-profile';

export function useProfileForm() {
  const { profile } = useProfile();
  return useForm({ resolver: zodResolver(profileFormSchema), defaultValues: getProfileFormInput(profile) });
}
