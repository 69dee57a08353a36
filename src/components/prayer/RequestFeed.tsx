import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactElement } from 'react';
import { GuestPrompt } from '@/components/account/GuestPrompt';
import { LiveList } from '@/components/network/LiveList';
import { MessageState } from '@/components/ui/MessageState';
import { prayerStrings } from '@/constants/strings/prayer';
import { type FeedName, useFeed } from '@/hooks/prayer/useFeed';
import { useUid } from '@/store/network/session';
import { RequestCard } from './RequestCard';

export function RequestFeed({ name }: { name: FeedName }): ReactElement {
  const uid = useUid();
  if (uid === null && name !== 'all') return <GuestPrompt />;
  return <FeedList key={`${uid}/${name}`} name={name} />;
}

function FeedList({ name }: { name: FeedName }): ReactElement {
  const feed = useFeed(name);
  return (
    <LiveList
      query={feed}
      renderItem={(request) => <RequestCard request={request} />}
      emptyState={<MessageState icon={HandHeart} {...prayerStrings.emptyFeeds[name]} />}
    />
  );
}
