import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FailureBanner } from '@/components/network/FailureBanner';
import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Button } from '@/components/ui/Button';
import { commonStrings } from '@/constants/strings/common';
import { formatFieldError } from '@/constants/strings/network';
import { prayerStrings } from '@/constants/strings/prayer';
import { useServerForm } from '@/hooks/network/useServerForm';
import { COMMENT_MAX_LENGTH, commentFormSchema } from '@/lib/prayer/inputs';
import { callFunction } from '@/repository/firestore/writes';

const strings = prayerStrings.comments;

export function CommentComposer({ requestId }: { requestId: string }): ReactElement {
  const form = useServerForm({
    schema: commentFormSchema,
    initialValues: { body: '' },
    draftName: `comment/${requestId}`,
    write: ({ functions }, { body }, idempotencyKey) =>
      callFunction(functions, 'addComment', { requestId, body, idempotencyKey }),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'body' });

  return (
    <>
      {form.failure && <FailureBanner failure={form.failure} onRetry={form.submitForm} />}
      {fieldState.error && (
        <AppText variant="small" color="error" aria-live="polite">
          {formatFieldError(fieldState.error.message)}
        </AppText>
      )}
      {field.value.length > COMMENT_MAX_LENGTH && (
        <AppText variant="caption" color="error">
          {commonStrings.formatLength(field.value.length, COMMENT_MAX_LENGTH)}
        </AppText>
      )}
      <XStack gap={8} alignItems="flex-end">
        <XStack
          flex={1}
          borderWidth={1}
          borderRadius="sheet"
          borderColor={fieldState.error ? 'error' : 'controlBorder'}
          backgroundColor="card"
        >
          <AppTextInput
            label={strings.label}
            placeholder={strings.label}
            value={field.value}
            onChangeText={field.onChange}
            readOnly={form.isPending}
            multiline
            style={{ flex: 1, minWidth: 0, maxHeight: 120, paddingHorizontal: 14, paddingVertical: 10 }}
          />
        </XStack>
        <Button label={strings.submit} isBusy={form.isPending} onPress={form.submitForm} />
      </XStack>
    </>
  );
}
