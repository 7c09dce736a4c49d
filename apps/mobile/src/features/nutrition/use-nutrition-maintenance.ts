import { useEffect } from 'react';

import { useAccess } from '@/features/paywall/use-access';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useToday } from '@/hooks/use-today';

import { refreshNutritionTarget } from './data/meal-planning';
import { useTargetInput } from './data/queries';

/** Keeps the target and two weeks of meals current as the date, profile, plan and check-ins change. */
export function useNutritionMaintenance(): void {
  const today = useToday();
  const { isEntitled } = useAccess();
  const { isSyncing } = useSyncStatus();
  const { data: targetInput } = useTargetInput(today);
  const { mutate: refreshTarget } = useLocalMutation(refreshNutritionTarget);

  useEffect(() => {
    // During a sync, another phone's new target can arrive before the plan that it was computed from.
    if (isEntitled && !isSyncing && targetInput) refreshTarget(today);
  }, [isEntitled, isSyncing, targetInput, today, refreshTarget]);
}
