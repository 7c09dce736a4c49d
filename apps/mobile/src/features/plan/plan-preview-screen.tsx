import { sumBy } from '@aplomb/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { StatRow } from '@/components/ui/stat-row';
import { QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { Plan } from '@/db/schema/plans';
import { useActivePlan, usePlanDays } from '@/hooks/use-plans';
import { useFormat } from '@/i18n/use-format';

import { LockedWeeks } from './locked-weeks';
import { getPlanWeek } from './plan-weeks';
import { WeekDays } from './week-days';

function openHome(): void {
  router.dismissTo('/');
}

function PreviewContent({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation('plan');
  const { formatNumber } = useFormat();
  const { focus, sessionsPerWeek } = plan.requestSnapshot;
  const firstWeek = getPlanWeek(plan, 0);
  const { data: days = [] } = usePlanDays(firstWeek.startDate, firstWeek.endDate);
  const weeklyMinutes = sumBy(days, (day) => day.template?.estimatedMinutes ?? 0);
  return (
    <>
      <View className="gap-4">
        <Text tone="muted">{t(`method.${focus}`)}</Text>
        <StatRow
          stats={[
            { label: t('preview.weeks'), value: formatNumber(plan.weeks) },
            { label: t('preview.sessions'), value: formatNumber(plan.weeks * sessionsPerWeek) },
            { label: t('preview.minutes'), value: formatNumber(weeklyMinutes / sessionsPerWeek) },
          ]}
        />
      </View>
      <WeekDays week={firstWeek} isPreview />
      {plan.isLocked ? <LockedWeeks plan={plan} /> : <Text variant="hint">{t('forecast')}</Text>}
    </>
  );
}

function PreviewActions({ isLocked }: { isLocked: boolean }): ReactNode {
  const { t } = useTranslation('plan');
  if (!isLocked) return <Button label={t('preview.start')} onPress={openHome} />;
  return (
    <>
      <Button label={t('preview.unlock')} onPress={() => router.push('/paywall')} />
      <Button variant="link" label={t('preview.skip')} onPress={openHome} className="-mb-2" />
    </>
  );
}

export function PlanPreviewScreen(): ReactNode {
  const { t } = useTranslation(['plan', 'common']);
  const planQuery = useActivePlan();
  const plan = planQuery.data;
  const title = plan ? t(`common:focus.${plan.requestSnapshot.focus}`) : t('title');
  return (
    <Screen
      header={<Header title={title} overline={t('preview.overline')} />}
      footer={plan && <PreviewActions isLocked={plan.isLocked} />}
    >
      <QueryState query={planQuery} skeletonHeights={[44, 76, 380]}>
        {(loadedPlan) => loadedPlan && <PreviewContent plan={loadedPlan} />}
      </QueryState>
    </Screen>
  );
}
