import type { ReactElement } from 'react';
import { ChapterReader } from '@/components/bible/ChapterReader';
import { useBiblePosition } from '@/hooks/bible/useBiblePosition';

export function BibleScreen(): ReactElement {
  const [position, savePosition] = useBiblePosition();
  return <ChapterReader position={position} onPositionChange={savePosition} />;
}
