import { accountsApi, signInDetails } from '@intro-network/contracts/accounts';
import { useNavigation } from '@react-navigation/native';

import { callApi } from '@core/api/http';
import type { ScreenProps } from '@core/routes';
import { useSession } from '@core/session/session';
import { FormPassword, FormProblem, FormText } from '@shared/forms/FormParts';
import { useKeptForm } from '@shared/forms/useKeptForm';
import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';
import { Notice } from '@shared/kit/Notice';
import { Screen } from '@shared/kit/Screen';

import { CURRENT_PASSWORD_FIELD, EMAIL_FIELD } from '../components/fields';
import { FootLinks } from '../components/FootLinks';
import { HowItWorks } from '../components/HowItWorks';
import { InvitationNotice } from '../components/InvitationNotice';
import { Masthead } from '../components/Masthead';
import { useAdmission } from '../hooks/useAdmission';
import { useInvitation } from '../hooks/useInvitation';
import { WORDS } from '../wording';

export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  const navigation = useNavigation();
  const invitation = useInvitation(route.params?.code);
  const { code } = invitation;
  const tokenEnded = useSession(({ memberId }) => memberId !== null);
  const admit = useAdmission();
  const form = useKeptForm({ schema: signInDetails, initial: { email: '', password: '' } });
  const signIn = form.submit(details =>
    callApi(accountsApi.signIn, { body: { ...details, inviteCode: code } }).then(admit),
  );

  return (
    <Screen>
      <Masthead />
      {tokenEnded && <Notice message={WORDS.signedOutByServer} />}
      <InvitationNotice {...invitation} />
      <Stack gap="lg">
        <FormText
          {...EMAIL_FIELD}
          form={form}
          name="email"
          enterKeyHint="next"
          blurOnSubmit={false}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormPassword
          {...CURRENT_PASSWORD_FIELD}
          form={form}
          name="password"
          onSubmitEditing={() => void signIn()}
        />
        <FormProblem form={form} />
        <Stack gap="xs">
          <Button label={WORDS.signIn} busy={form.formState.isSubmitting} onPress={signIn} />
          <Button
            kind="plain"
            compact
            label={WORDS.forgot}
            onPress={() => navigation.navigate('ForgotPassword')}
          />
        </Stack>
      </Stack>
      <Stack>
        <Button
          kind="secondary"
          label={WORDS.signUpTitle}
          onPress={() => navigation.navigate('SignUp', code ? { code } : undefined)}
        />
        <HowItWorks />
        <FootLinks />
      </Stack>
    </Screen>
  );
}
