import type { LucideIcon } from 'lucide-react-native';
import Church from 'lucide-react-native/icons/church';
import Crown from 'lucide-react-native/icons/crown';
import Sparkle from 'lucide-react-native/icons/sparkle';
import type { TileTone } from '@/constants/palettes';
import type { Saint } from '@/lib/synaxarium/synaxariumPack';

const MARTYRDOM_PATTERN = /استشهاد|شهادة/;
const DEPARTURE_PATTERN = /نياحة/;

/** The source has no field for the kind of a commemoration, but its title names it. */
export function getSaintAppearance({ title }: Saint): { icon: LucideIcon; tone: TileTone } {
  if (MARTYRDOM_PATTERN.test(title)) return { icon: Crown, tone: 'rose' };
  if (DEPARTURE_PATTERN.test(title)) return { icon: Sparkle, tone: 'indigo' };
  return { icon: Church, tone: 'sand' };
}
