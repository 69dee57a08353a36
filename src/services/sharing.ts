import type { RefObject } from 'react';
import type { View } from 'react-native';

export type Sharing = {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Shares an image of a mounted view. */
  shareViewImage(viewRef: RefObject<View | null>): Promise<void>;
};
