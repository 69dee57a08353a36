import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { commonStrings } from '@/constants/strings/common';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';

type TextFieldProps = Omit<AppTextInputProps, 'maxLength'> & {
  value: string;
  error?: string;
  /** Shows a counter. Longer text stays in the field, so that a paste loses nothing. */
  lengthLimit?: number;
};

export function TextField({ error, lengthLimit, style, ...inputProps }: TextFieldProps): ReactElement {
  const { label, value, multiline } = inputProps;
  return (
    <YStack gap={4}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <YStack
        borderWidth={1}
        borderRadius="medium"
        borderColor={error ? 'error' : 'controlBorder'}
        backgroundColor="card"
      >
        <AppTextInput
          {...inputProps}
          style={[
            { padding: 12 },
            multiline && { minHeight: 140, maxHeight: 260, textAlignVertical: 'top' },
            style,
          ]}
        />
      </YStack>
      <XStack gap={8}>
        <AppText variant="small" color="error" aria-live="polite" style={{ flex: 1 }}>
          {error}
        </AppText>
        {lengthLimit !== undefined && (
          <AppText variant="caption" color={value.length > lengthLimit ? 'error' : 'mutedText'}>
            {commonStrings.formatLength(value.length, lengthLimit)}
          </AppText>
        )}
      </XStack>
    </YStack>
  );
}
