import type { ReactElement } from 'react';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { commonStrings } from '@/constants/strings/common';
import { ScrollScreen } from './ScrollScreen';

/** What a screen returns when its link parameters are invalid. */
export function NotFoundScreen(): ReactElement {
  return (
    <ScrollScreen title={commonStrings.appName}>
      <NotFoundState />
    </ScrollScreen>
  );
}
