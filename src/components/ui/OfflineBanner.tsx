import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { commonStrings } from '@/constants/strings/common';
import { Banner } from './Banner';

export function OfflineBanner({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={commonStrings.connectionNeeded}
      action={{ label: commonStrings.retry, onPress: onRetry }}
    />
  );
}
