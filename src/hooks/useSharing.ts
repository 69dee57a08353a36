import { commonStrings } from '@/constants/strings/common';
import { useServices } from '@/providers/ServicesProvider';
import type { Sharing } from '@/services/sharing';
import { showToast } from '@/store/toast';

function reportFailure(error: unknown): void {
  console.warn('sharing failed', error);
  showToast(commonStrings.shareFailed);
}

/** The sharing service with feedback for the user. Its functions never reject. */
export function useSharing(): Sharing {
  const { sharing } = useServices();
  return {
    copyText: (text) => sharing.copyText(text).then(() => showToast(commonStrings.copied), reportFailure),
    shareText: (text) => sharing.shareText(text).catch(reportFailure),
    shareViewImage: (viewRef) => sharing.shareViewImage(viewRef).catch(reportFailure),
  };
}
