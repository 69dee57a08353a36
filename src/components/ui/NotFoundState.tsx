import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { commonStrings } from '@/constants/strings/common';
import { MessageState } from './MessageState';

/** Shown when a link names something that does not exist. */
export function NotFoundState(): ReactElement {
  return <MessageState icon={SearchX} title={commonStrings.notFound} hint={commonStrings.notFoundHint} />;
}
