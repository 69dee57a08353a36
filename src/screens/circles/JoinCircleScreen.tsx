import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormField } from '@/components/network/FormField';
import { FormScreen } from '@/components/network/FormScreen';
import { AppText } from '@/components/ui/AppText';
import { circlesStrings } from '@/constants/strings/circles';
import { useCloseScreen } from '@/hooks/network/useCloseScreen';
import { useServerForm } from '@/hooks/network/useServerForm';
import { CALLABLE_INPUT_SCHEMAS } from '@/lib/backend/callables';
import { callFunction } from '@/repository/firestore/writes';
import { showToast } from '@/store/toast';

/** An invite link fills the field and joins nothing by itself, because joining shows the user's name to others. */
export function JoinCircleScreen({ route }: StaticScreenProps<{ code?: string } | undefined>): ReactElement {
  const linkedCode = String(route.params?.code ?? '');
  return <JoinForm key={linkedCode} linkedCode={linkedCode} />;
}

function JoinForm({ linkedCode }: { linkedCode: string }): ReactElement {
  const { replaceWithCircle } = useCloseScreen();
  const form = useServerForm({
    schema: CALLABLE_INPUT_SCHEMAS.joinCircleByCode,
    initialValues: { inviteCode: linkedCode },
    write: ({ functions }, values) => callFunction(functions, 'joinCircleByCode', values),
    onSuccess({ circleId }) {
      showToast(circlesStrings.joined);
      replaceWithCircle(circleId);
    },
  });

  return (
    <FormScreen title={circlesStrings.joinByCode.title} submitLabel={circlesStrings.join} form={form}>
      <AppText color="secondaryText">{circlesStrings.joinByCode.hint}</AppText>
      <FormField
        control={form.control}
        name="inviteCode"
        label={circlesStrings.invite.code}
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        autoFocus={linkedCode === ''}
        style={{ fontSize: 24, textAlign: 'center' }}
      />
    </FormScreen>
  );
}
