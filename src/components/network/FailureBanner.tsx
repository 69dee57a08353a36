import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { commonStrings } from '@/constants/strings/common';
import { formatFailure } from '@/constants/strings/network';
import { type Failure, isRetryable } from '@/lib/network/failures';

type FailureBannerProps = { failure: Failure; onRetry(): void };

export function FailureBanner({ failure, onRetry }: FailureBannerProps): ReactElement {
  const action = isRetryable(failure) ? { label: commonStrings.retry, onPress: onRetry } : undefined;
  return <Banner tone="error" message={formatFailure(failure)} action={action} />;
}
