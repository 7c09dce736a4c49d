import type { Demo } from '../clip/demo';
import { BAR_SKILL_DEMOS } from './bar-skills';
import { DIP_DEMOS } from './dips';
import { HANDSTAND_DEMOS } from './handstands';
import { HINGE_DEMOS } from './hinges';
import { LEG_RAISE_DEMOS } from './leg-raises';
import { LOWER_BODY_STRETCH_DEMOS } from './lower-body-stretches';
import { LUNGE_DEMOS } from './lunges';
import { PLANK_DEMOS } from './planks';
import { PRESS_DEMOS } from './presses';
import { PRONE_PULL_DEMOS } from './prone-pulls';
import { PULL_UP_DEMOS } from './pull-ups';
import { PUSH_UP_DEMOS } from './push-ups';
import { ROW_DEMOS } from './rows';
import { SQUAT_DEMOS } from './squats';
import { SUPPORT_DEMOS } from './supports';
import { UPPER_BODY_STRETCH_DEMOS } from './upper-body-stretches';
import { WARM_UP_DEMOS } from './warm-ups';

/** By exercise id. */
export const DEMOS = new Map<string, Demo>(
  Object.entries({
    ...BAR_SKILL_DEMOS,
    ...DIP_DEMOS,
    ...HANDSTAND_DEMOS,
    ...HINGE_DEMOS,
    ...LEG_RAISE_DEMOS,
    ...LOWER_BODY_STRETCH_DEMOS,
    ...LUNGE_DEMOS,
    ...PLANK_DEMOS,
    ...PRESS_DEMOS,
    ...PRONE_PULL_DEMOS,
    ...PULL_UP_DEMOS,
    ...PUSH_UP_DEMOS,
    ...ROW_DEMOS,
    ...SQUAT_DEMOS,
    ...SUPPORT_DEMOS,
    ...UPPER_BODY_STRETCH_DEMOS,
    ...WARM_UP_DEMOS,
  }),
);

export function getDemo(id: string): Demo {
  const demo = DEMOS.get(id);
  if (!demo) throw new Error(`Exercise "${id}" has no pose in tools/demo-renderer/src/demos`);
  return demo;
}
