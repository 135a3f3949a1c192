import { accountSettingsApi, passwordChoice } from '@intro-network/contracts/accountSettings';
import { useNavigation } from '@react-navigation/native';

import { callApi } from '@core/api/http';
import { leaveScreen, type ScreenProps } from '@core/routes';
import { FormPassword, FormProblem } from '@shared/forms/FormParts';
import { useKeptForm } from '@shared/forms/useKeptForm';
import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';
import { Notice } from '@shared/kit/Notice';
import { Screen } from '@shared/kit/Screen';
import { showDone } from '@shared/kit/toasts';

import { NEW_PASSWORD_FIELD } from '../components/fields';
import { useAdmission } from '../hooks/useAdmission';
import { WORDS } from '../wording';

export function NewPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const navigation = useNavigation();
  const token = route.params?.token ?? '';
  const admit = useAdmission();
  const form = useKeptForm({ schema: passwordChoice, initial: { password: '' } });
  const reset = form.submit(async ({ password }) => {
    const body = { token, password };
    const admission = await callApi(accountSettingsApi.resetPassword, { body });
    leaveScreen();
    await admit(admission);
    showDone(WORDS.resetDone);
  });

  return (
    <Screen title={WORDS.resetTitle} lead={WORDS.resetLead}>
      <Stack gap="lg">
        {token ? (
          <>
            <FormPassword
              {...NEW_PASSWORD_FIELD}
              form={form}
              name="password"
              onSubmitEditing={() => void reset()}
            />
            <FormProblem form={form} />
            <Button label={WORDS.reset} busy={form.formState.isSubmitting} onPress={reset} />
          </>
        ) : (
          <Notice tone="error" message={WORDS.linkIncomplete} />
        )}
        <Button
          kind="plain"
          label={WORDS.newLink}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
      </Stack>
    </Screen>
  );
}
