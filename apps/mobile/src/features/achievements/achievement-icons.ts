import type { AchievementCode } from '@aplomb/core';
import Anvil from 'lucide-react-native/icons/anvil';
import Apple from 'lucide-react-native/icons/apple';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Boxes from 'lucide-react-native/icons/boxes';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Crown from 'lucide-react-native/icons/crown';
import Egg from 'lucide-react-native/icons/egg';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Gem from 'lucide-react-native/icons/gem';
import Hand from 'lucide-react-native/icons/hand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Layers from 'lucide-react-native/icons/layers';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Repeat from 'lucide-react-native/icons/repeat';
import Rocket from 'lucide-react-native/icons/rocket';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';

import type { LucideIcon } from '@/components/ui/icon';

export const ACHIEVEMENT_ICONS: Record<AchievementCode, LucideIcon> = {
  firstSession: Footprints,
  sessions10: CalendarCheck,
  sessions100: Crown,
  streak3: Zap,
  streak10: Flame,
  streak30: Shield,
  extraSession: CirclePlus,
  level5: Star,
  level10: Gem,
  sets100: Layers,
  reps1000: Repeat,
  holdMinutes10: Timer,
  sets1000: Boxes,
  reps10000: InfinityIcon,
  holdMinutes120: Hourglass,
  pushUps: BicepsFlexed,
  plank: Anvil,
  firstPullUp: ArrowUpToLine,
  dips: ChevronsDown,
  pullUps: ChevronsUp,
  handstand: Hand,
  lSit: Armchair,
  pistolSquat: Target,
  muscleUp: Rocket,
  firstCheckIn: Scale,
  checkIns4: CalendarDays,
  checkIns12: CalendarHeart,
  firstFoodDay: Apple,
  proteinDays7: Egg,
  foodDays30: NotebookPen,
};
