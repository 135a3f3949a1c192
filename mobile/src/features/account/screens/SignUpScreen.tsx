import { accountsApi, signUpDetails } from '@intro-network/contracts/accounts';
import { StackActions, useNavigation } from '@react-navigation/native';

import { callApi } from '@core/api/http';
import type { ScreenProps } from '@core/routes';
import { FormPassword, FormProblem, FormText } from '@shared/forms/FormParts';
import { useKeptForm } from '@shared/forms/useKeptForm';
import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';
import { Screen } from '@shared/kit/Screen';
import { Words } from '@shared/kit/Words';

import { EMAIL_FIELD, NEW_PASSWORD_FIELD } from '../components/fields';
import { FootLinks } from '../components/FootLinks';
import { HowItWorks } from '../components/HowItWorks';
import { InvitationNotice } from '../components/InvitationNotice';
import { useAdmission } from '../hooks/useAdmission';
import { useInvitation } from '../hooks/useInvitation';
import { WORDS } from '../wording';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>) {
  const navigation = useNavigation();
  const invitation = useInvitation(route.params?.code);
  const { code } = invitation;
  const admit = useAdmission();
  const form = useKeptForm({ schema: signUpDetails, initial: { email: '', password: '' } });
  const signUp = form.submit(details =>
    callApi(accountsApi.signUp, { body: { ...details, inviteCode: code } }).then(admit),
  );

  return (
    <Screen title={WORDS.joinTitle}>
      {/* An invite link skips the first screen, which says what the product is. */}
      {code && (
        <Stack>
          <InvitationNotice {...invitation} />
          <HowItWorks />
        </Stack>
      )}
      <Stack gap="lg">
        <FormText
          {...EMAIL_FIELD}
          form={form}
          name="email"
          hint={WORDS.emailHint}
          enterKeyHint="next"
          blurOnSubmit={false}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormPassword
          {...NEW_PASSWORD_FIELD}
          form={form}
          name="password"
          label={WORDS.password}
          onSubmitEditing={() => void signUp()}
        />
        <FormProblem form={form} />
        <Button label={WORDS.signUp} busy={form.formState.isSubmitting} onPress={signUp} />
        <Stack gap="none">
          <Words variant="label" tone="quiet" centred>
            {WORDS.agreement}
          </Words>
          <FootLinks />
        </Stack>
      </Stack>
      <Button
        kind="secondary"
        label={WORDS.haveAccount}
        onPress={() => navigation.dispatch(StackActions.popTo('SignIn', code ? { code } : {}))}
      />
    </Screen>
  );
}
