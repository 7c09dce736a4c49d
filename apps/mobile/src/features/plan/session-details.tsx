import { countPlannedSets } from '@aplomb/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { SessionTemplate } from '@/db/schema/plans';
import { ExerciseRow } from '@/features/exercises/exercise-row';
import { useFormatTarget } from '@/features/exercises/use-format-target';

function WarmUp({ items }: { items: SessionTemplate['warmUpItems'] }): ReactNode {
  const { t } = useTranslation('plan');
  const formatTarget = useFormatTarget();
  const [isExpanded, setIsExpanded] = useState(false);
  const movementCount = t('day.movementCount', { count: items.length });
  return (
    <View className="-mt-6">
      <Touchable
        label={`${t('day.warmUp')}, ${movementCount}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-14 flex-row items-center gap-3 border-b border-rule py-2"
      >
        <Text variant="overline">{t('day.warmUp')}</Text>
        <Text variant="secondary" className="flex-1 text-right">
          {movementCount}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} tone="muted" />
      </Touchable>
      {isExpanded &&
        items.map((item) => (
          <ExerciseRow key={item.exerciseId} exerciseId={item.exerciseId} hint={formatTarget(item)} />
        ))}
    </View>
  );
}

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
      {warmUpItems.length > 0 && <WarmUp items={warmUpItems} />}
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
            hint={`${formatTarget(item)} · ${t('day.rest', { seconds: item.restSec })}`}
          />
        ))}
      </Section>
    </>
  );
}
