import { readProfile } from '@/db/account';
import { PROFILE_ID } from '@/db/row-ids';
import { profiles } from '@/db/schema/account';
import type { RowInput } from '@/db/synced-tables';
import { writeRows } from '@/db/writes';

import { useLocalMutation } from './use-local-mutation';
import { useLocalQuery } from './use-local-query';

export function useProfile() {
  return useLocalQuery({ key: ['profile'], tables: [profiles], read: readProfile });
}

export function useSaveProfile() {
  return useLocalMutation((database, profile: Omit<RowInput<typeof profiles>, 'id'>) =>
    writeRows(database, profiles, [{ ...profile, id: PROFILE_ID }]),
  );
}
