import { profileDetails } from '@intro-network/contracts/members';
import { FormProvider } from 'react-hook-form';

import { useLeave } from '@core/useLeave';
import { FormProblem } from '@shared/forms/FormParts';
import { useKeptForm } from '@shared/forms/useKeptForm';
import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';
import { Screen } from '@shared/kit/Screen';
import { showDone } from '@shared/kit/toasts';
import { DetailsFields } from '@shared/members/DetailsFields';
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
    <FormProvider {...form}>
      <Screen title={WORDS.editProfile}>
        <PhotoField />
        <Stack>
          <DetailsFields />
          <FormProblem form={form} />
          <Button label={WORDS.save} onPress={save} />
        </Stack>
      </Screen>
    </FormProvider>
  );
}
