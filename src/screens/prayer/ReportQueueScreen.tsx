import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { GuestPrompt } from '@/components/account/GuestPrompt';
import { Screen } from '@/components/layout/Screen';
import { LiveList } from '@/components/network/LiveList';
import { LiveQueryState } from '@/components/network/LiveQueryState';
import { ReportCard } from '@/components/prayer/ReportCard';
import { MessageState } from '@/components/ui/MessageState';
import { prayerStrings } from '@/constants/strings/prayer';
import { useIsEditor } from '@/hooks/account/useProfile';
import { usePagedQuery } from '@/hooks/network/usePagedQuery';
import { watchReportQueue } from '@/repository/firestore/reports';
import { useUid } from '@/store/network/session';

const strings = prayerStrings.moderation;

export function ReportQueueScreen(): ReactElement {
  const uid = useUid();
  const editorQuery = useIsEditor();
  const content = editorQuery.data ? (
    <ReportQueue />
  ) : (
    <MessageState icon={Lock} title={strings.editorsOnly} />
  );
  return (
    <Screen title={strings.title}>
      {uid === null ? <GuestPrompt /> : <LiveQueryState query={editorQuery}>{content}</LiveQueryState>}
    </Screen>
  );
}

function ReportQueue(): ReactElement {
  const queue = usePagedQuery(['reportQueue'], watchReportQueue);
  return (
    <LiveList
      query={queue}
      renderItem={(group) => <ReportCard key={group.id} group={group} />}
      emptyState={<MessageState icon={ShieldCheck} title={strings.empty} hint={strings.emptyHint} />}
    />
  );
}
