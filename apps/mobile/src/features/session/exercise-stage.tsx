import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { ExerciseDemo } from '@/features/exercises/exercise-demo';
import { useExerciseText } from '@/features/training/use-exercise-text';

import { CoachingCues } from './coaching-cues';
import { SetIndicator } from './set-indicator';
import { useIsCompact } from './use-is-compact';

interface ExerciseStageProps {
  exerciseId: string;
  /** "Set 2 of 3", for the position that stepIndex and stepCount give. */
  positionLabel: string;
  stepIndex: number;
  stepCount: number;
  /** A running hold takes the room of the cues. */
  isHolding: boolean;
  /** In the top corner of the demo. */
  action?: ReactNode;
  /** Below the name. */
  children: ReactNode;
}

/** The demo, name and cues of an exercise. The demo takes the height that the rest leaves. */
export function ExerciseStage(props: ExerciseStageProps): ReactNode {
  const { exerciseId, positionLabel, stepIndex, stepCount, isHolding, action, children } = props;
  const { name, cues } = useExerciseText()(exerciseId);
  const isCompact = useIsCompact();

  return (
    <>
      <View className="max-h-[350px] min-h-28 grow overflow-hidden rounded-[18px] border border-rule bg-card">
        <ExerciseDemo exerciseId={exerciseId} className="absolute inset-0" />
        <View className="absolute right-2 top-2">{action}</View>
      </View>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <Text variant="overline" tone="foreground" className="tracking-[1px]">
            {positionLabel}
          </Text>
          <SetIndicator setCount={stepCount} loggedCount={stepIndex} isCurrent />
        </View>
        <Text variant={isCompact ? 'stat' : 'display'} role="heading">
          {name}
        </Text>
        {children}
      </View>
      {!(isHolding && isCompact) && (
        <CoachingCues cues={cues} isCompact={isCompact || isHolding} firstIndex={stepIndex} />
      )}
    </>
  );
}
