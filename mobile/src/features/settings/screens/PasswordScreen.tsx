import { accountSettingsApi, passwordChange } from '@intro-network/contracts/accountSettings';
import { useNavigation } from '@react-navigation/native';

import { callApi } from '@core/api/http';
import { useLeave } from '@core/useLeave';
import { CURRENT_PASSWORD_FIELD, NEW_PASSWORD_FIELD } from '@features/account/components/fields';
import { FormPassword, FormProblem } from '@shared/forms/FormParts';
import { useKeptForm } from '@shared/forms/useKeptForm';
import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';
import { Screen } from '@shared/kit/Screen';
import { showDone } from '@shared/kit/toasts';

import { WORDS } from '../wording';

export function PasswordScreen() {
  const navigation = useNavigation();
  const leave = useLeave();
  const form = useKeptForm({
    schema: passwordChange,
    initial: { currentPassword: '', newPassword: '' },
  });
  const change = form.submit(async body => {
    await callApi(accountSettingsApi.changePassword, { body });
    showDone(WORDS.passwordChanged);
    leave();
  });

  return (
    <Screen title={WORDS.changePassword} lead={WORDS.changePasswordLead}>
      <Stack gap="lg">
        <FormPassword
          {...CURRENT_PASSWORD_FIELD}
          form={form}
          name="currentPassword"
          label={WORDS.currentPassword}
          enterKeyHint="next"
          blurOnSubmit={false}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormPassword
          {...NEW_PASSWORD_FIELD}
          form={form}
          name="newPassword"
          onSubmitEditing={() => void change()}
        />
        <FormProblem form={form} />
        <Button label={WORDS.changePassword} busy={form.formState.isSubmitting} onPress={change} />
        <Button
          kind="plain"
          compact
          label={WORDS.forgot}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
      </Stack>
    </Screen>
  );
}
