import type { StaticScreenProps } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { FormScreen } from '@/components/network/FormScreen';
import { AudienceRow } from '@/components/prayer/AudienceRow';
import { RequestTextFields } from '@/components/prayer/RequestTextFields';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { prayerStrings } from '@/constants/strings/prayer';
import { useCloseScreen } from '@/hooks/network/useCloseScreen';
import { useServerForm } from '@/hooks/network/useServerForm';
import { requestFormSchema } from '@/lib/prayer/inputs';
import { callFunction } from '@/repository/firestore/writes';
import { showToast } from '@/store/toast';

const strings = prayerStrings.compose;

export function ComposeRequestScreen({
  route,
}: StaticScreenProps<{ circleId?: string } | undefined>): ReactElement {
  const circleId = requestFormSchema.shape.circleId.safeParse(route.params?.circleId ?? null);
  return circleId.success ? <ComposeForm key={circleId.data} circleId={circleId.data} /> : <NotFoundScreen />;
}

function ComposeForm({ circleId }: { circleId: string | null }): ReactElement {
  const { closeScreen } = useCloseScreen();
  const form = useServerForm({
    schema: requestFormSchema,
    initialValues: { title: '', body: '', anonymous: false, circleId },
    draftName: circleId === null ? 'request' : `circleRequest/${circleId}`,
    write: ({ functions }, values, idempotencyKey) =>
      callFunction(functions, 'createPrayerRequest', { ...values, idempotencyKey }),
    onSuccess() {
      showToast(strings.posted);
      closeScreen();
    },
  });

  return (
    <FormScreen title={strings.title} submitLabel={strings.submit} form={form}>
      <RequestTextFields control={form.control} />
      <ListGroup>
        <Controller
          control={form.control}
          name="circleId"
          render={({ field }) => <AudienceRow circleId={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={form.control}
          name="anonymous"
          render={({ field }) => (
            <SwitchRow
              icon={EyeOff}
              title={strings.anonymous}
              subtitle={strings.anonymousHint}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListGroup>
    </FormScreen>
  );
}
