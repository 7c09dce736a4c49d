import type { Amount } from '@aplomb/core';

import { useFormatAmount } from './use-format-amount';

/** "10 · 9 · 8 reps": a run of sets with one measure shows its unit once. */
export function useFormatSets(): (amounts: readonly Amount[]) => string {
  const formatAmount = useFormatAmount();
  return (amounts) =>
    amounts
      .map((amount, index) =>
        amounts[index + 1]?.measure === amount.measure ? amount.value : formatAmount(amount),
      )
      .join(' · ');
}
