import { accountSettingsApi, resetRequest } from '@intro-network/contracts/accountSettings';
import { useState } from 'react';
import { View } from 'react-native';

import { callApi } from '@core/api/http';
import { speak } from '@core/device/speak';
import { FormProblem, FormText } from '@shared/forms/FormParts';
import { useKeptForm } from '@shared/forms/useKeptForm';
import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';
import { Notice } from '@shared/kit/Notice';
import { Screen } from '@shared/kit/Screen';

import { EMAIL_FIELD } from '../components/fields';
import { WORDS } from '../wording';

export function ResetRequestScreen() {
  const [outcome, setOutcome] = useState<string>();
  const form = useKeptForm({ schema: resetRequest, initial: { email: '' } });
  const ask = form.submit(async body => {
    setOutcome(undefined);
    const { linkFrom } = await callApi(accountSettingsApi.requestReset, { body });
    const words = WORDS.linkFrom[linkFrom](body.email);
    setOutcome(words);
    speak(words);
  });

  return (
    <Screen title={WORDS.forgot} lead={WORDS.forgotLead}>
      <Stack gap="lg">
        <FormText
          {...EMAIL_FIELD}
          form={form}
          name="email"
          enterKeyHint="send"
          onSubmitEditing={() => void ask()}
        />
        <FormProblem form={form} />
        <Button label={WORDS.askForLink} busy={form.formState.isSubmitting} onPress={ask} />
        <View role="status">{outcome && <Notice icon="mail" message={outcome} />}</View>
      </Stack>
    </Screen>
  );
}
