import achievements from './achievements.json';
import activity from './activity.json';
import checkIn from './check-in.json';
import common from './common.json';
import exercises from './exercises.json';
import history from './history.json';
import home from './home.json';
import nutrition from './nutrition.json';
import onboarding from './onboarding.json';
import paywall from './paywall.json';
import photos from './photos.json';
import plan from './plan.json';
import progress from './progress.json';
import projection from './projection.json';
import reminders from './reminders.json';
import session from './session.json';
import settings from './settings.json';
import signIn from './sign-in.json';
import sync from './sync.json';

export const fr = {
  achievements,
  activity,
  checkIn,
  common,
  exercises,
  history,
  home,
  nutrition,
  onboarding,
  paywall,
  photos,
  plan,
  progress,
  projection,
  reminders,
  session,
  settings,
  signIn,
  sync,
};
