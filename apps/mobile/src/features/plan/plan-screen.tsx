import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { TabHeader } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { Plan } from '@/db/schema/plans';
import { useStartRegeneration } from '@/features/onboarding/use-start-regeneration';
import { ExpiredNotice } from '@/features/paywall/expired-notice';
import { useAccess } from '@/features/paywall/use-access';
import { useActivePlan } from '@/hooks/use-plans';
import { useToday } from '@/hooks/use-today';

import { LockedWeeks } from './locked-weeks';
import { getPlanWeek } from './plan-weeks';
import { WeekBrowser } from './week-browser';
import { WeekDays } from './week-days';

function FinishedCard(): ReactNode {
  const { t } = useTranslation('plan');
  const startRegeneration = useStartRegeneration();
  return (
    <Card variant="featured">
      <Text variant="stat" role="heading">
        {t('finished.title')}
      </Text>
      <Text variant="secondary">{t('finished.message')}</Text>
      <Button label={t('finished.action')} onPress={startRegeneration} />
    </Card>
  );
}

function PlanLinks(): ReactNode {
  const { t } = useTranslation('plan');
  const { isEntitled } = useAccess();
  const startRegeneration = useStartRegeneration();
  return (
    <View>
      <ListRow
        icon={RefreshCw}
        title={t('regenerate.title')}
        hint={t('regenerate.hint')}
        right={isEntitled ? undefined : <Icon icon={Lock} size={16} tone="muted" />}
        onPress={startRegeneration}
      />
      <ListRow
        icon={BookOpen}
        title={t('library.title')}
        hint={t('library.hint')}
        onPress={() => router.push('/exercises')}
      />
    </View>
  );
}

function PlanContent({ plan }: { plan: Plan }): ReactNode {
  const today = useToday();
  if (plan.isLocked) {
    return (
      <>
        <WeekDays week={getPlanWeek(plan, 0)} />
        <LockedWeeks plan={plan} />
        <PlanLinks />
      </>
    );
  }
  return (
    <>
      <ExpiredNotice />
      {today > plan.endDate && <FinishedCard />}
      <WeekBrowser key={plan.id} plan={plan} />
      <PlanLinks />
    </>
  );
}

export function PlanScreen(): ReactNode {
  const { t } = useTranslation(['plan', 'common']);
  const planQuery = useActivePlan();
  const request = planQuery.data?.requestSnapshot;
  const summary =
    request &&
    t('summary', {
      months: t('common:months', { count: request.horizonMonths }),
      count: request.sessionsPerWeek,
    });
  return (
    <Screen
      isTab
      header={
        <TabHeader title={request ? t(`common:focus.${request.focus}`) : t('title')} overline={summary} />
      }
    >
      <QueryState query={planQuery} skeletonHeights={[20, 60, 380]}>
        {(plan) => plan && <PlanContent plan={plan} />}
      </QueryState>
    </Screen>
  );
}
