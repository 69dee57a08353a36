import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { commonStrings } from '@/constants/strings/common';
import { useThemeColors } from '@/hooks/useThemeColors';

export function LoadingState(): ReactElement {
  const colors = useThemeColors();
  return (
    <ActivityIndicator
      aria-label={commonStrings.loading}
      color={colors.primary}
      size="large"
      style={{ padding: 32 }}
    />
  );
}
