import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { AnimatedRing } from '@/components/ui/ring';
import { Text, type Tone } from '@/components/ui/text';
import { useFormat } from '@/i18n/use-format';

import type { Cue, PlayCue } from './use-cue-player';
import { useRemainingSeconds } from './use-remaining-seconds';

const WARNING_SECONDS = 10;
const TICKING_SECONDS = 3;
// A countdown that ended while the app was away has nothing left to announce.
const MAX_CUE_DELAY_MS = 1500;

interface TimerFaceProps {
  fraction: SharedValue<number>;
  digits: string;
  caption: string;
  size: number;
  tone: Tone;
}

function TimerFace({ fraction, digits, caption, size, tone }: TimerFaceProps): ReactNode {
  const fontSize = Math.round(size * 0.36);
  return (
    <View accessible role="timer" aria-label={`${caption}, ${digits}`}>
      <AnimatedRing fraction={fraction} size={size} strokeWidth={8} tone={tone}>
        <Text
          variant="hero"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.1), fontVariant: ['tabular-nums'] }}
        >
          {digits}
        </Text>
        <Text variant="overline" tone={tone} maxFontSizeMultiplier={1.2} className="-mt-1 tracking-[1px]">
          {caption}
        </Text>
      </AnimatedRing>
    </View>
  );
}

interface CountdownProps extends Pick<TimerFaceProps, 'caption' | 'size'> {
  endsAt: number;
  durationMs: number;
  /** A lead-in counts 3, 2, 1 in amber instead of showing a clock. */
  isLeadIn?: boolean;
  endCue: Cue;
  playCue: PlayCue;
  onEnd: () => void;
}

/** Holds the player's only per-second state, so that a tick re-renders nothing outside this component. */
export function Countdown(props: CountdownProps): ReactNode {
  const { endsAt, durationMs, isLeadIn = false, endCue, playCue, onEnd, caption, size } = props;
  const { formatClock } = useFormat();
  const remainingSeconds = useRemainingSeconds(endsAt);
  const fraction = useSharedValue(Math.min(1, (remainingSeconds * 1000) / durationMs));
  const hasWarning = durationMs > 1.5 * WARNING_SECONDS * 1000;

  // Each second animates to the next on the UI thread, which also corrects any drift.
  useEffect(() => {
    const nextRemainingMs = Math.max(0, remainingSeconds - 1) * 1000;
    const duration = Math.max(0, endsAt - Date.now() - nextRemainingMs);
    fraction.set(withTiming(Math.min(1, nextRemainingMs / durationMs), { duration, easing: Easing.linear }));
  }, [fraction, remainingSeconds, endsAt, durationMs]);

  const handleSecond = useEffectEvent((seconds: number) => {
    if (seconds === 0) {
      if (Date.now() - endsAt < MAX_CUE_DELAY_MS) playCue(endCue);
      onEnd();
    } else if (seconds <= TICKING_SECONDS) {
      playCue('countdownTick');
    } else if (seconds === WARNING_SECONDS && hasWarning) {
      playCue('tenSecondsLeft');
    }
  });
  useEffect(() => handleSecond(remainingSeconds), [remainingSeconds]);

  const clockTone = hasWarning && remainingSeconds <= WARNING_SECONDS ? 'danger' : 'accent';
  return (
    <TimerFace
      fraction={fraction}
      digits={isLeadIn ? String(remainingSeconds) : formatClock(remainingSeconds)}
      caption={caption}
      size={size}
      tone={isLeadIn ? 'warning' : clockTone}
    />
  );
}

interface PausedCountdownProps extends Pick<CountdownProps, 'durationMs' | 'caption' | 'size'> {
  remainingMs: number;
}

export function PausedCountdown({ remainingMs, durationMs, ...props }: PausedCountdownProps): ReactNode {
  const { formatClock } = useFormat();
  const fraction = useSharedValue(remainingMs / durationMs);
  return (
    <TimerFace
      fraction={fraction}
      digits={formatClock(Math.ceil(remainingMs / 1000))}
      tone="muted"
      {...props}
    />
  );
}
