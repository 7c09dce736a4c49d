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

interface HoldProps extends PlayerControls {
  hold: HoldTimer;
}

interface RunningHoldProps extends HoldProps {
  leadInEndsAt: number;
  endsAt: number;
  size: number;
}

function RunningHold({ hold, leadInEndsAt, endsAt, size, dispatch, playCue }: RunningHoldProps): ReactNode {
  const { t } = useTranslation('session');
  const [leadInMs, setLeadInMs] = useState(() => leadInEndsAt - Date.now());
  const goalMs = hold.goalSeconds * 1000;
  const sideNumber = hold.sideResults.length + 1;

  if (leadInMs > 0) {
    const isSideChange = sideNumber > 1 && endsAt - leadInEndsAt === goalMs;
    return (
      <Countdown
        key="leadIn"
        isLeadIn
        endsAt={leadInEndsAt}
        durationMs={leadInMs}
        caption={isSideChange ? t('hold.switchSides') : t('hold.getReady')}
        size={size}
        endCue="holdStarted"
        playCue={playCue}
        onEnd={() => setLeadInMs(0)}
      />
    );
  }
  return (
    <Countdown
      key="hold"
      endsAt={endsAt}
      durationMs={goalMs}
      caption={hold.sideCount > 1 ? t('hold.side', { number: sideNumber }) : t('hold.running')}
      size={size}
      endCue="holdEnded"
      playCue={playCue}
      onEnd={() => dispatch({ type: 'advanceTimers' })}
    />
  );
}

export function HoldControls(props: HoldProps): ReactNode {
  const { hold, dispatch } = props;
  const { clock } = hold;
  const { t } = useTranslation('session');
  const size = useIsCompact() ? 148 : 184;
  const isLastSide = hold.sideResults.length + 1 === hold.sideCount;

  return (
    <>
      <View className="items-center">
        {clock.status === 'paused' ? (
          <PausedCountdown
            remainingMs={clock.remainingMs}
            durationMs={hold.goalSeconds * 1000}
            caption={t('hold.paused')}
            size={size}
          />
        ) : (
          <RunningHold
            key={clock.leadInEndsAt}
            {...props}
            leadInEndsAt={clock.leadInEndsAt}
            endsAt={clock.endsAt}
            size={size}
          />
        )}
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
          className="flex-1"
          onPress={() => dispatch({ type: 'endHoldSide' })}
        />
      </View>
    </>
  );
}
