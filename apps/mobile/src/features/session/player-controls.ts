import type { SessionAction } from '@aplomb/core';

import type { PlayCue } from './use-cue-player';

/** What a step of the player can do. */
export interface PlayerControls {
  dispatch: (action: SessionAction) => void;
  playCue: PlayCue;
}
