import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ChapterReader } from '@/components/bible/ChapterReader';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { getFirstVerse, parsePassageId, type Passage } from '@/lib/bible/passage';

/** The reader as the target of a jump. It leaves the saved reading position unchanged. */
export function PassageScreen({ route }: StaticScreenProps<{ passageId: string }>): ReactElement {
  const passage = parsePassageId(route.params.passageId);
  return passage ? <PassageReader key={route.params.passageId} passage={passage} /> : <NotFoundScreen />;
}

function PassageReader({ passage }: { passage: Passage }): ReactElement {
  const [position, setPosition] = useState(getFirstVerse(passage));
  return (
    <ChapterReader
      position={position}
      onPositionChange={setPosition}
      markedPassage={passage.verse ? passage : undefined}
    />
  );
}
