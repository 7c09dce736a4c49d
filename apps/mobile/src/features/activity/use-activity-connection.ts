import AsyncStorage from '@react-native-async-storage/async-storage';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/features/auth/use-account';
import { useResumeCount } from '@/hooks/use-resume-count';
import { useToday } from '@/hooks/use-today';
import { useServices } from '@/services/services';

import { importActivityDays } from './activity-days';

/** `empty` is access without data, which on iOS is also how a denial looks. */
export type ActivityStatus = 'connected' | 'empty' | 'disconnected' | 'denied' | 'unavailable';

/** Imports the recent days at mount, at resume and when the date changes, once the user has connected. */
export function useActivityConnection() {
  const { activity } = useServices();
  const { user, database } = useAccount();
  const today = useToday();
  const resumeCount = useResumeCount();
  // The system permission belongs to the phone. This flag keeps its data out of another account that signs in on it.
  const consentKey = `activity-consent:${user.id}`;

  async function refreshActivity(): Promise<ActivityStatus> {
    const permission = await activity.getPermission();
    if (permission === 'unavailable') return 'unavailable';
    if (permission === 'undetermined' || (await AsyncStorage.getItem(consentKey)) === null)
      return 'disconnected';
    if (permission === 'denied') return 'denied';
    return (await importActivityDays(database, activity, today)) > 0 ? 'connected' : 'empty';
  }

  const status = useQuery({
    queryKey: ['activityStatus', user.id, today, resumeCount],
    queryFn: refreshActivity,
    networkMode: 'always',
    staleTime: 0,
    placeholderData: keepPreviousData,
    retry: false,
  });
  const connection = useMutation({
    networkMode: 'always',
    mutationFn: async () => {
      await activity.requestPermission();
      await AsyncStorage.setItem(consentKey, 'true');
      await status.refetch();
    },
  });
  return { status, connection };
}
