import type { HoldTimer } from '@aplomb/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';

import { Countdown, PausedCountdown } from './countdown';
import type { PlayerControls } from './player-controls';
import { SquareButton } from './square-button';
import { useIsCompact } from './use-is-compact';

interface HoldControlsProps extends PlayerControls {
  hold: HoldTimer;
}

interface HoldClockProps extends HoldControlsProps {
  isLeadIn: boolean;
  onLeadInEnd: (leadInEndsAt: number) => void;
}

function HoldClock({ hold, isLeadIn, onLeadInEnd, dispatch, playCue }: HoldClockProps): ReactNode {
  const { t } = useTranslation('session');
  const size = useIsCompact() ? 156 : 200;
  const { clock } = hold;
  const goalMs = hold.goalSeconds * 1000;
  const sideNumber = hold.sideResults.length + 1;

  if (clock.status === 'paused') {
    return (
      <PausedCountdown
        remainingMs={clock.remainingMs}
        durationMs={goalMs}
        caption={t('hold.paused')}
        size={size}
      />
    );
  }
  if (isLeadIn) {
    const isSideChange = sideNumber > 1 && clock.endsAt - clock.leadInEndsAt === goalMs;
    return (
      <Countdown
        key={clock.leadInEndsAt}
        isLeadIn
        endsAt={clock.leadInEndsAt}
        durationMs={clock.leadInMs}
        caption={isSideChange ? t('hold.switchSides') : t('hold.getReady')}
        size={size}
        endCue="holdStarted"
        playCue={playCue}
        onEnd={() => onLeadInEnd(clock.leadInEndsAt)}
      />
    );
  }
  return (
    <Countdown
      key={clock.endsAt}
      endsAt={clock.endsAt}
      durationMs={goalMs}
      caption={hold.sideCount > 1 ? t('hold.side', { number: sideNumber }) : t('hold.running')}
      size={size}
      endCue="holdEnded"
      playCue={playCue}
      onEnd={() => dispatch({ type: 'advanceTimers' })}
    />
  );
}

export function HoldControls(props: HoldControlsProps): ReactNode {
  const { hold, dispatch } = props;
  const { clock } = hold;
  const { t } = useTranslation('session');
  const [lastLeadInEndedAt, setLastLeadInEndedAt] = useState<number | null>(null);
  const isLeadIn = clock.status === 'running' && clock.leadInEndsAt !== lastLeadInEndedAt;
  const isLastSide = hold.sideResults.length + 1 === hold.sideCount;

  return (
    <>
      <View className="items-center pb-1">
        <HoldClock {...props} isLeadIn={isLeadIn} onLeadInEnd={setLastLeadInEndedAt} />
      </View>
      <View className="flex-row gap-2">
        <SquareButton
          icon={RotateCcw}
          label={t('hold.reset')}
          onPress={() => dispatch({ type: 'resetHold' })}
        />
        {clock.status === 'paused' ? (
          <SquareButton
            icon={Play}
            label={t('hold.resume')}
            onPress={() => dispatch({ type: 'resumeHold' })}
          />
        ) : (
          <SquareButton
            icon={Pause}
            label={t('hold.pause')}
            onPress={() => dispatch({ type: 'pauseHold' })}
          />
        )}
        <Button
          label={isLastSide ? t('hold.stop') : t('hold.nextSide')}
          variant="tinted"
          isDisabled={isLeadIn}
          className="flex-1"
          onPress={() => dispatch({ type: 'endHoldSide' })}
        />
      </View>
    </>
  );
}
