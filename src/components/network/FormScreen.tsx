import type { ReactElement, ReactNode } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { networkStrings } from '@/constants/strings/network';
import type { FormStatus } from '@/hooks/network/useServerForm';
import { FailureBanner } from './FailureBanner';

type FormScreenProps = { title: string; submitLabel: string; form: FormStatus; children: ReactNode };

/** The frame of a `useServerForm` form. The submit button and any refusal stay above the keyboard. */
export function FormScreen({ title, submitLabel, form, children }: FormScreenProps): ReactElement {
  return (
    <ScrollScreen
      title={title}
      footer={
        <>
          {form.failure && <FailureBanner failure={form.failure} onRetry={form.submitForm} />}
          <Button label={submitLabel} isBusy={form.isPending} onPress={form.submitForm} />
        </>
      }
    >
      {form.isDraftRestored && (
        <Banner
          tone="warning"
          message={networkStrings.draftRestored}
          action={{ label: networkStrings.discardDraft, onPress: form.resetForm }}
        />
      )}
      {children}
    </ScrollScreen>
  );
}
