import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { FormField } from '@/components/network/FormField';
import { circlesStrings } from '@/constants/strings/circles';
import { CIRCLE_DESCRIPTION_MAX_LENGTH, CIRCLE_NAME_MAX_LENGTH, type CircleForm } from '@/lib/circles/inputs';

const strings = circlesStrings.form;

export function CircleTextFields({ control }: { control: Control<CircleForm> }): ReactElement {
  return (
    <>
      <FormField control={control} name="name" label={strings.name} lengthLimit={CIRCLE_NAME_MAX_LENGTH} />
      <FormField
        control={control}
        name="description"
        label={strings.description}
        lengthLimit={CIRCLE_DESCRIPTION_MAX_LENGTH}
        multiline
      />
    </>
  );
}
