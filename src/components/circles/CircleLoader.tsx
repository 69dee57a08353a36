import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { LiveQueryState } from '@/components/network/LiveQueryState';
import { MessageState } from '@/components/ui/MessageState';
import { circlesStrings } from '@/constants/strings/circles';
import { useCircle } from '@/hooks/circles/useCircles';
import { documentIdSchema } from '@/lib/backend/fields';
import type { Circle } from '@/lib/network/records';

type CircleLoaderProps = { circleId: string; children(circle: Circle): ReactElement };

/** Renders the screen of a linked circle, or the reason why it cannot be shown. */
export function CircleLoader(props: CircleLoaderProps): ReactElement {
  const isValidId = documentIdSchema.safeParse(props.circleId).success;
  return isValidId ? <CircleState key={props.circleId} {...props} /> : <NotFoundScreen />;
}

function CircleState({ circleId, children }: CircleLoaderProps): ReactElement {
  const query = useCircle(circleId);
  if (query.data) return children(query.data);

  return (
    <ScrollScreen title={circlesStrings.circle}>
      <LiveQueryState query={query}>
        <MessageState icon={Lock} title={circlesStrings.unavailable} hint={circlesStrings.unavailableHint} />
      </LiveQueryState>
    </ScrollScreen>
  );
}
