import { router, useLocalSearchParams } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { goBack, Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryState } from '@/components/ui/states';

import { MethodSheet } from './method-sheet';
import { ProjectionContent, SKELETON_HEIGHTS } from './projection-content';
import { useCurrentProjectionQuery } from './use-current-projection';

export function ProjectionScreen(): ReactNode {
  const { t } = useTranslation('projection');
  const isOnboarding = useLocalSearchParams().next === 'plan-preview';
  const query = useCurrentProjectionQuery();
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  const openMethod = () => setIsMethodOpen(true);

  return (
    <Screen
      header={
        <Header
          overline={t('disclaimer')}
          title={t('title')}
          onBack={isOnboarding ? null : goBack}
          right={<IconButton icon={Info} variant="outline" label={t('method.title')} onPress={openMethod} />}
        />
      }
      footer={isOnboarding && <Button label={t('seePlan')} onPress={() => router.push('/plan-preview')} />}
      contentClassName="gap-5 pt-0"
    >
      <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(projection) =>
          projection ? (
            <ProjectionContent projection={projection} onOpenMethod={openMethod} />
          ) : (
            <EmptyState icon={ChartSpline} title={t('empty.title')} message={t('empty.message')} />
          )
        }
      </QueryState>
      <MethodSheet isOpen={isMethodOpen} onClose={() => setIsMethodOpen(false)} />
    </Screen>
  );
}
