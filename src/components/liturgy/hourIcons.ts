import type { LucideIcon } from 'lucide-react-native';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Flame from 'lucide-react-native/icons/flame';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { HourId, VEIL } from '@/lib/liturgy/hours';

export const HOUR_ICONS: Record<HourId | typeof VEIL.id, LucideIcon> = {
  prime: Sunrise,
  terce: Flame,
  sext: Sun,
  none: CloudSun,
  vespers: Sunset,
  compline: Moon,
  midnight: MoonStar,
  veil: Sparkles,
};
