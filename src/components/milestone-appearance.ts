import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Barrel from 'lucide-react-native/icons/barrel';
import Beer from 'lucide-react-native/icons/beer';
import BottleWine from 'lucide-react-native/icons/bottle-wine';
import Flag from 'lucide-react-native/icons/flag';
import Hop from 'lucide-react-native/icons/hop';
import Wheat from 'lucide-react-native/icons/wheat';

import type { MilestoneKind } from '@/domain/batch';
import { isPackagingKind } from '@/domain/milestones';
import type { Theme } from '@/theme/theme';

export const MILESTONE_ICONS: Record<MilestoneKind, LucideIcon> = {
  brew: Wheat,
  dryhop: Hop,
  transfer: ArrowRightLeft,
  bottle: BottleWine,
  keg: Barrel,
  ready: Beer,
  custom: Flag,
};

export function getMilestoneColor(kind: MilestoneKind, { colors }: Theme): string {
  if (kind === 'brew') return colors.event.brew;
  return isPackagingKind(kind) ? colors.event.bottling : colors.event.milestone;
}
