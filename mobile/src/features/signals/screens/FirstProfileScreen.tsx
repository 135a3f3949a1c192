import { SIGNAL_KINDS } from '@intro-network/contracts/signals';
import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';

import { endSession } from '@core/session/signingIn';
import { FormProblem } from '@shared/forms/FormParts';
import { Button } from '@shared/kit/Button';
import { confirm } from '@shared/kit/confirm';
import { Row, Section, Stack } from '@shared/kit/Layout';
import { Screen } from '@shared/kit/Screen';
import { Words } from '@shared/kit/Words';
import { DetailsFields } from '@shared/members/DetailsFields';
import { PhotoField } from '@shared/members/PhotoField';
import { useLook } from '@theme/look';

import { ProfilePreview } from '../components/ProfilePreview';
import { SignalField } from '../components/SignalField';
import { useFirstProfile } from '../hooks/useFirstProfile';
import { WORDS } from '../wording';

async function signOut() {
  const question = { title: WORDS.signOutQuestion, message: WORDS.signOutWarning };
  if (await confirm({ ...question, action: WORDS.signOut })) endSession();
}

export function FirstProfileScreen() {
  const navigation = useNavigation();
  const { form, finish } = useFirstProfile();
  const { stacked } = useLook();
  const reading = (
    <Button
      kind="plain"
      compact
      icon={stacked ? undefined : 'text-outline'}
      label={WORDS.reading}
      name={WORDS.readingName}
      onPress={() => navigation.navigate('Reading')}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen title={WORDS.welcome} lead={WORDS.welcomeLead} actions={reading}>
        <PhotoField />
        <Stack gap="sm">
          <DetailsFields onNext={() => form.setFocus('workingOn')} />
        </Stack>
        <Section title={WORDS.title}>
          <Words tone="quiet">{WORDS.signalsLead}</Words>
          {SIGNAL_KINDS.map(kind => (
            <SignalField key={kind} kind={kind} />
          ))}
        </Section>
        <Stack>
          <FormProblem form={form} />
          <Button label={WORDS.finish} onPress={finish} />
          <ProfilePreview />
          <Row gap="none" spread>
            <Button kind="plain" compact label={WORDS.signOut} onPress={signOut} />
            <Button
              kind="plain"
              compact
              label={WORDS.deleteAccount}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </Row>
        </Stack>
      </Screen>
    </FormProvider>
  );
}
