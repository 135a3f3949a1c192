import { accountSettingsApi, passwordProof } from '@intro-network/contracts/accountSettings';
import { useNavigation } from '@react-navigation/native';

import { callApi } from '@core/api/http';
import { endSession } from '@core/session/signingIn';
import { CURRENT_PASSWORD_FIELD } from '@features/account/components/fields';
import { FormPassword, FormProblem } from '@shared/forms/FormParts';
import { useKeptForm } from '@shared/forms/useKeptForm';
import { Button } from '@shared/kit/Button';
import { confirm } from '@shared/kit/confirm';
import { Card, Stack } from '@shared/kit/Layout';
import { Mark } from '@shared/kit/Notice';
import { Screen } from '@shared/kit/Screen';
import { showDone } from '@shared/kit/toasts';
import { Words } from '@shared/kit/Words';

import { WORDS } from '../wording';

const LAST_QUESTION = {
  title: WORDS.deleteQuestion,
  message: WORDS.deleteLead,
  action: WORDS.deleteForGood,
  danger: true,
};

export function DeletionScreen() {
  const navigation = useNavigation();
  const form = useKeptForm({ schema: passwordProof, initial: { password: '' } });
  const remove = form.submit(async body => {
    if (!(await confirm(LAST_QUESTION))) return;
    await callApi(accountSettingsApi.deleteAccount, { body });
    endSession();
    showDone(WORDS.deleted);
  });

  return (
    <Screen title={WORDS.deleteTitle} lead={WORDS.deleteLead}>
      <Card gap="lg">
        {WORDS.effects.map(({ words, ...mark }) => (
          <Stack key={mark.label} gap="xs">
            <Mark {...mark} />
            <Words variant="label">{words}</Words>
          </Stack>
        ))}
        <Button
          kind="plain"
          icon="download-outline"
          compact
          label={WORDS.exportFirst}
          onPress={() => navigation.navigate('ExportData')}
        />
      </Card>
      <Stack gap="lg">
        <FormPassword
          {...CURRENT_PASSWORD_FIELD}
          form={form}
          name="password"
          hint={WORDS.deleteHint}
          enterKeyHint="done"
        />
        <FormProblem form={form} />
        <Button kind="danger" label={WORDS.delete} onPress={remove} />
      </Stack>
    </Screen>
  );
}
