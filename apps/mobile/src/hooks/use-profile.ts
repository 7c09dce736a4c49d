import { readProfile, saveProfile, type ProfileInput } from '@/db/account';
import { profiles } from '@/db/schema/account';

import { useLocalMutation } from './use-local-mutation';
import { useLocalQuery } from './use-local-query';
import { useToday } from './use-today';

export function useProfile() {
  return useLocalQuery({ key: ['profile'], tables: [profiles], read: readProfile });
}

export function useSaveProfile() {
  const today = useToday();
  return useLocalMutation((database, profile: ProfileInput) => saveProfile(database, profile, today));
}
