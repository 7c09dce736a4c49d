import { countPlannedSets } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import type { SessionTemplate } from '@/db/schema/plans';
import { ExerciseRow } from '@/features/exercises/exercise-row';
import { useFormatTarget } from '@/features/exercises/use-format-target';

export function SessionDetails({ template }: { template: SessionTemplate }): ReactNode {
  const { t } = useTranslation('plan');
  const formatTarget = useFormatTarget();
  const { items, warmUpItems } = template;
  const isCircuit = template.format === 'circuit';
  const roundCount = Math.max(...items.map((item) => item.sets));
  return (
    <>
      <StatRow
        stats={[
          { label: t('day.minutes'), value: String(template.estimatedMinutes) },
          { label: t('day.exercises'), value: String(items.length) },
          isCircuit
            ? { label: t('day.rounds'), value: String(roundCount) }
            : { label: t('day.sets'), value: String(countPlannedSets(template)) },
        ]}
      />
      <Section title={t('day.warmUp')} className="gap-0">
        {warmUpItems.map((item) => (
          <ExerciseRow key={item.exerciseId} exerciseId={item.exerciseId} value={formatTarget(item)} />
        ))}
      </Section>
      <Section
        title={isCircuit ? t('day.circuit', { count: roundCount }) : t('day.mainWork')}
        className="gap-0"
      >
        {isCircuit && (
          <Text variant="secondary" className="py-1">
            {t('day.circuitHint')}
          </Text>
        )}
        {items.map((item) => (
          <ExerciseRow
            key={item.exerciseId}
            exerciseId={item.exerciseId}
            hint={t('day.rest', { seconds: item.restSec })}
            value={formatTarget(item)}
          />
        ))}
      </Section>
    </>
  );
}
