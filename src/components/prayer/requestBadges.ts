import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import type { BadgeProps } from '@/components/ui/Badge';
import { prayerStrings } from '@/constants/strings/prayer';
import type { FeedItem } from '@/lib/network/records';

export function getRequestBadges({
  status,
  circleName,
  hasUnseenUpdate,
}: Pick<FeedItem, 'status' | 'circleName' | 'hasUnseenUpdate'>): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (hasUnseenUpdate) badges.push({ label: prayerStrings.unseenUpdate, tone: 'primary' });
  if (status === 'answered') badges.push({ label: prayerStrings.answered, tone: 'success', icon: Check });
  if (status === 'hidden') badges.push({ label: prayerStrings.hidden, tone: 'warning', icon: EyeOff });
  if (circleName) badges.push({ label: circleName, icon: Users });
  return badges;
}
