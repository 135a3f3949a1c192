import { TEXT_LIMITS } from '@intro-network/contracts/limits';
import { profileDetails } from '@intro-network/contracts/members';

import { useLeave } from '@core/useLeave';
import { FormProblem, FormText } from '@shared/forms/FormParts';
import { useKeptForm } from '@shared/forms/useKeptForm';
import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';
import { Screen } from '@shared/kit/Screen';
import { showDone } from '@shared/kit/toasts';
import { PhotoField } from '@shared/members/PhotoField';
import { COMMON } from '@shared/wording';

import { useOwnDetails } from '../hooks/useOwnDetails';
import { detailsWrite } from '../services/detailsWrite';
import { WORDS } from '../wording';

export function DetailsScreen() {
  const { name, headline } = useOwnDetails();
  const leave = useLeave();
  const form = useKeptForm({
    schema: profileDetails,
    initial: { name, headline },
    draftKey: 'details',
  });
  const save = form.submit(async body => {
    const { sent } = await detailsWrite.submit(
      { body },
      { label: WORDS.yourDetails, text: `${body.name}\n${body.headline}`, record: 'details' },
    );
    showDone(sent ? WORDS.saved : COMMON.willSend);
    leave();
  });

  return (
    <Screen title={WORDS.editProfile}>
      <PhotoField name={form.watch('name')} />
      <Stack>
        <FormText
          form={form}
          name="name"
          label={WORDS.name}
          limit={TEXT_LIMITS.name}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('headline')}
        />
        <FormText
          form={form}
          name="headline"
          label={WORDS.headline}
          hint={WORDS.headlineHint}
          limit={TEXT_LIMITS.headline}
          enterKeyHint="done"
        />
        <FormProblem form={form} />
        <Button label={WORDS.save} onPress={save} />
      </Stack>
    </Screen>
  );
}
