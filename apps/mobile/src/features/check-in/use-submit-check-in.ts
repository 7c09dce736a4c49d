import { isImplausibleWeightChange, type DatedWeight } from '@aplomb/core';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/ui/dialog';
import type { Queryable } from '@/db/database';
import { readRow } from '@/db/reads';
import { checkIns, type CheckIn } from '@/db/schema/progress';
import { useAccount } from '@/features/auth/use-account';
import { queuePhoto } from '@/features/photos/photo-queue';
import { usePhotoContext } from '@/features/photos/use-photo-context';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';

import { getCheckInId, saveCheckIn, type CheckInOutcome } from './check-in-mutations';
import { readPreviousWeight } from './check-in-queries';
import type { CheckInValues } from './use-check-in-form';

/** A mutation that asks for the confirmations and then saves. Its result is null when the user cancels. */
export function useSubmitCheckIn(editedCheckIn: CheckIn | null) {
  const { t } = useTranslation('checkIn');
  const { formatDate, formatWeight, formatWeightChange } = useFormat();
  const { database } = useAccount();
  const today = useToday();
  const photoContext = usePhotoContext();
  const date = editedCheckIn?.date ?? today;

  async function confirmWeight(weight: DatedWeight): Promise<boolean> {
    const previousWeight = await readPreviousWeight(database, date);
    const isUnchanged = weight.weightKg === editedCheckIn?.weightKg;
    if (isUnchanged || !previousWeight || !isImplausibleWeightChange(previousWeight, weight)) return true;
    return confirmAction({
      title: t('jump.title', { weight: formatWeight(weight.weightKg) }),
      message: t('jump.message', {
        change: formatWeightChange(weight.weightKg - previousWeight.weightKg),
        date: formatDate(previousWeight.date, 'short'),
      }),
      confirmLabel: t('jump.confirm'),
      cancelLabel: t('jump.cancel'),
    });
  }

  function confirmReplacement(replacedCheckIn: CheckIn): Promise<boolean> {
    return confirmAction({
      title: t('replace.title'),
      message: t('replace.message', {
        weight: formatWeight(replacedCheckIn.weightKg),
        date: formatDate(replacedCheckIn.date, 'full'),
      }),
      confirmLabel: t('replace.confirm'),
    });
  }

  return useLocalMutation(async (_database, values: CheckInValues): Promise<CheckInOutcome | null> => {
    const { photoUri, isStoredPhotoRemoved, ...measurements } = values;
    const storedCheckIn = await readRow(database, checkIns, getCheckInId(date));
    if (!(await confirmWeight({ date, weightKg: values.weightKg }))) return null;
    if (storedCheckIn && !editedCheckIn && !(await confirmReplacement(storedCheckIn))) return null;

    const saveWithPhoto = (queryable: Queryable, photoId: string | null) =>
      saveCheckIn(queryable, { ...measurements, date, photoId }, today);
    if (photoUri !== null) return queuePhoto(photoContext, photoUri, saveWithPhoto);
    return saveWithPhoto(database, isStoredPhotoRemoved ? null : (storedCheckIn?.photoId ?? null));
  });
}
