import {
  getFocusedRouteNameFromRoute,
  type StaticScreenProps,
  useNavigationState,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ChapterReader } from '@/components/bible/ChapterReader';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { saveBiblePosition } from '@/hooks/bible/useBiblePosition';
import { getChapterIndex } from '@/lib/bible/books';
import { getFirstVerse, parsePassageId, type Passage, type VerseLocation } from '@/lib/bible/passage';

/** The reader as the target of a jump. */
export function PassageScreen({ route }: StaticScreenProps<{ passageId: string }>): ReactElement {
  const passage = parsePassageId(route.params.passageId);
  return passage ? <PassageReader key={route.params.passageId} passage={passage} /> : <NotFoundScreen />;
}

function PassageReader({ passage }: { passage: Passage }): ReactElement {
  const [position, setPosition] = useState(getFirstVerse(passage));
  const isOverBibleTab = useNavigationState(
    ({ routes }) => getFocusedRouteNameFromRoute(routes[0]) === 'Bible',
  );

  /** Reading on into another chapter moves the saved position, unless Back must return to it. */
  function changePosition(newPosition: VerseLocation): void {
    setPosition(newPosition);
    if (!isOverBibleTab && getChapterIndex(newPosition) !== getChapterIndex(passage))
      saveBiblePosition(newPosition);
  }

  return (
    <ChapterReader
      position={position}
      onPositionChange={changePosition}
      markedPassage={passage.verse ? passage : undefined}
    />
  );
}
