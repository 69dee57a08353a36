import { YStack } from '@tamagui/stacks';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { MessageState } from '@/components/ui/MessageState';
import { commonStrings } from '@/constants/strings/common';

export function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <YStack flex={1} justifyContent="center" backgroundColor="page">
      <MessageState
        icon={CircleAlert}
        title={commonStrings.unexpectedError}
        hint={commonStrings.unexpectedErrorHint}
        action={{ label: commonStrings.retry, onPress: resetErrorBoundary }}
      />
    </YStack>
  );
}
