import { countPlannedSets } from '@aplomb/core';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { StoredSession } from '@/features/training/session-store';

import type { PlayerControls } from './player-controls';
import { SessionItemList } from './session-item-list';
import { UndoButton } from './square-button';
import { StepLayout } from './step-layout';
import { useEarningsMessage } from './use-earnings-message';

interface CompleteStepProps extends Pick<PlayerControls, 'dispatch'> {
  session: StoredSession;
  onFinish: () => void;
}

export function CompleteStep({ session, onFinish, dispatch }: CompleteStepProps): ReactNode {
  const { t } = useTranslation('session');
  const earningsMessage = useEarningsMessage(session);
  const isEverySetLogged = session.sets.length >= countPlannedSets(session.prescription);

  const footer = (
    <View className="flex-row gap-2">
      {session.sets.length > 0 && <UndoButton onPress={() => dispatch({ type: 'undoSet' })} />}
      <Button label={t('finish.confirm')} icon={Flag} className="flex-1" onPress={onFinish} />
    </View>
  );

  return (
    <StepLayout footer={footer}>
      <View className="gap-1 pt-3">
        <Text variant="display" role="heading">
          {isEverySetLogged ? t('complete.allLogged') : t('complete.someSkipped')}
        </Text>
        <Text tone="muted">{earningsMessage}</Text>
      </View>
      <SessionItemList
        session={session}
        onJump={(itemIndex) => dispatch({ type: 'jumpToItem', itemIndex })}
        onSkip={(itemIndex) => dispatch({ type: 'skipItem', itemIndex })}
      />
    </StepLayout>
  );
}
