import countdownTickSound from '@assets/sounds/countdown-tick.wav';
import holdEndedSound from '@assets/sounds/hold-ended.wav';
import holdStartedSound from '@assets/sounds/hold-started.wav';
import restEndedSound from '@assets/sounds/rest-ended.wav';
import sessionFinishedSound from '@assets/sounds/session-finished.wav';
import setLoggedSound from '@assets/sounds/set-logged.wav';
import tenSecondsLeftSound from '@assets/sounds/ten-seconds-left.wav';
import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import { useEffect } from 'react';

import { playHaptic, type HapticName } from '@/components/ui/haptics';
import { useDeviceSettings } from '@/hooks/use-device-settings';

const HAPTICS = {
  setLogged: 'medium',
  tenSecondsLeft: 'warning',
  countdownTick: 'light',
  holdStarted: 'medium',
  holdEnded: 'success',
  restEnded: 'success',
  sessionFinished: 'success',
} satisfies Record<string, HapticName>;

export type Cue = keyof typeof HAPTICS;
export type PlayCue = (cue: Cue) => void;

// Deactivating the iOS audio session after each sound would also stop the looping demo video.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

async function playFromStart(player: AudioPlayer): Promise<void> {
  await player.seekTo(0);
  player.play();
}

/** Plays a cue's vibration and, unless muted, its sound. An audio failure never interrupts the session. */
export function useCuePlayer(): PlayCue {
  const players: Record<Cue, AudioPlayer> = {
    setLogged: useAudioPlayer(setLoggedSound, PLAYER_OPTIONS),
    tenSecondsLeft: useAudioPlayer(tenSecondsLeftSound, PLAYER_OPTIONS),
    countdownTick: useAudioPlayer(countdownTickSound, PLAYER_OPTIONS),
    holdStarted: useAudioPlayer(holdStartedSound, PLAYER_OPTIONS),
    holdEnded: useAudioPlayer(holdEndedSound, PLAYER_OPTIONS),
    restEnded: useAudioPlayer(restEndedSound, PLAYER_OPTIONS),
    sessionFinished: useAudioPlayer(sessionFinishedSound, PLAYER_OPTIONS),
  };

  useEffect(() => {
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(() => undefined);
  }, []);

  return (cue) => {
    playHaptic(HAPTICS[cue]);
    if (useDeviceSettings.getState().isSoundEnabled) playFromStart(players[cue]).catch(() => undefined);
  };
}
