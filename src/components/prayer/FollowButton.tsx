import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { prayerStrings } from '@/constants/strings/prayer';
import { useFollow } from '@/hooks/prayer/useFollow';
import type { PrayerRequest } from '@/lib/network/records';

export function FollowButton({ request }: { request: PrayerRequest }): ReactElement {
  const { isFollowing, isPending, toggleFollow } = useFollow(request);
  return (
    <Button
      variant="secondary"
      icon={isFollowing ? BellOff : Bell}
      label={isFollowing ? prayerStrings.request.unfollow : prayerStrings.request.follow}
      isBusy={isPending}
      onPress={toggleFollow}
    />
  );
}
