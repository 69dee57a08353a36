import type { ReactElement } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { INTERFACE_FONT } from '@/constants/fonts';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useThemeColors } from '@/hooks/useThemeColors';

export type AppTextInputProps = TextInputProps & { label: string };

/** The unframed input inside `TextField` and `SearchField`. */
export function AppTextInput({ label, style, ...props }: AppTextInputProps): ReactElement {
  const colors = useThemeColors();
  return (
    <TextInput
      {...props}
      aria-label={label}
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // iOS derives its caret and a translucent highlight from this colour. Android paints it behind the text.
      selectionColor={Platform.OS === 'ios' ? colors.primary : colors.selectedBorder}
      style={[
        {
          minHeight: MIN_TOUCH_SIZE,
          fontFamily: INTERFACE_FONT,
          fontSize: 16,
          textAlign: 'right',
          color: colors.text,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
    />
  );
}
