import Leaf from 'lucide-react-native/icons/leaf';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';

import { DietaryRestrictionsSheet } from './dietary-restrictions-sheet';
import { useDietSummary } from './use-diet-summary';

export function DietRow(): ReactNode {
  const { t } = useTranslation('nutrition');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Leaf}
        title={t('diet.title')}
        hint={useDietSummary()}
        onPress={() => setIsSheetOpen(true)}
      />
      <DietaryRestrictionsSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
