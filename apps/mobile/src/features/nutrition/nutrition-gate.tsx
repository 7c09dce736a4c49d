import { getRecipe } from '@aplomb/catalog';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Target from 'lucide-react-native/icons/target';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { LockedState } from '@/features/paywall/locked-state';
import { useAccess } from '@/features/paywall/use-access';

import { RecipePicture } from './illustrations/pictures';

function LockedNutrition(): ReactNode {
  const { t } = useTranslation('nutrition');
  return (
    <>
      <View className="flex-row items-center justify-center">
        <RecipePicture recipe={getRecipe('berry-smoothie-bowl')} size={88} />
        <RecipePicture recipe={getRecipe('salmon-rice-bowl')} size={140} />
        <RecipePicture recipe={getRecipe('chicken-coconut-curry')} size={88} />
      </View>
      <LockedState title={t('locked.title')} message={t('locked.message')} />
      <View>
        <ListRow icon={Target} title={t('locked.targets')} hint={t('locked.targetsHint')} />
        <ListRow icon={Utensils} title={t('locked.meals')} hint={t('locked.mealsHint')} />
        <ListRow icon={ShoppingBasket} title={t('locked.shopping')} hint={t('locked.shoppingHint')} />
      </View>
    </>
  );
}

interface NutritionGateProps {
  /** Of the locked screen. */
  header?: ReactNode;
  isTab?: boolean;
  children: ReactNode;
}

/** Shows a locked screen instead of children to a user who never had access. */
export function NutritionGate({ header, isTab, children }: NutritionGateProps): ReactNode {
  const { t } = useTranslation('nutrition');
  const { status, isLoading } = useAccess();
  if (!isLoading && status !== 'free') return children;
  return (
    <Screen header={header ?? <Header title={t('title')} />} isTab={isTab}>
      {isLoading ? <Skeleton heights={[44, 300, 72]} /> : <LockedNutrition />}
    </Screen>
  );
}
