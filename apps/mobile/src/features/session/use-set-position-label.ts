import type { Prescription, UpcomingSet } from '@aplomb/core';
import { useTranslation } from 'react-i18next';

/** "Set 2 of 3", or "Round 2 of 3" in a circuit. */
export function useSetPositionLabel(prescription: Prescription, set: UpcomingSet): string {
  const { t } = useTranslation('session');
  return t(`set.position.${prescription.format}`, { number: set.setIndex + 1, total: set.setCount });
}
