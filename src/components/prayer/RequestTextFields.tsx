import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { FormField } from '@/components/network/FormField';
import { prayerStrings } from '@/constants/strings/prayer';
import { REQUEST_BODY_MAX_LENGTH, REQUEST_TITLE_MAX_LENGTH, type RequestForm } from '@/lib/prayer/inputs';

const strings = prayerStrings.compose;

export function RequestTextFields({ control }: { control: Control<RequestForm> }): ReactElement {
  return (
    <>
      <FormField
        control={control}
        name="title"
        label={strings.titleLabel}
        placeholder={strings.titlePlaceholder}
        lengthLimit={REQUEST_TITLE_MAX_LENGTH}
      />
      <FormField
        control={control}
        name="body"
        label={strings.bodyLabel}
        placeholder={strings.bodyPlaceholder}
        lengthLimit={REQUEST_BODY_MAX_LENGTH}
        multiline
      />
    </>
  );
}
