import { useNavigation } from '@react-navigation/native';

import { AccountRows } from '@features/account/components/AccountRows';
import { OwnSignalsCard } from '@features/signals/components/OwnSignalsCard';
import { Button } from '@shared/kit/Button';
import { Section, Stack } from '@shared/kit/Layout';
import { Screen } from '@shared/kit/Screen';
import { Words } from '@shared/kit/Words';
import { Face } from '@shared/members/Face';
import { AvailableMark } from '@shared/members/MemberHeader';
import { useOwnPhotoUrl } from '@shared/members/ownPhoto';

import { MembershipRows } from '../components/MembershipRows';
import { PreferenceRows } from '../components/PreferenceRows';
import { useOwnDetails } from '../hooks/useOwnDetails';
import { WORDS } from '../wording';
import { useStyles } from './OwnProfileScreen.styles';

export function OwnProfileScreen() {
  const navigation = useNavigation();
  const me = useOwnDetails();
  const photoUrl = useOwnPhotoUrl();

  return (
    <Screen>
      <Stack centred style={useStyles().top}>
        <Face member={{ name: me.name, photoUrl }} size="large" />
        <Stack centred gap="xs">
          <Words variant="title" centred>
            {me.name}
          </Words>
          <Words tone="quiet" centred>
            {me.headline}
          </Words>
          <AvailableMark until={me.availableUntil} />
        </Stack>
        <Button
          kind="secondary"
          compact
          icon="create-outline"
          label={WORDS.editProfile}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Stack>
      <OwnSignalsCard />
      <Section title={WORDS.settings}>
        <PreferenceRows />
      </Section>
      <Section title={WORDS.membership}>
        <MembershipRows />
      </Section>
      <Section title={WORDS.account}>
        <Words variant="label" tone="quiet">
          {WORDS.signedInAs(me.email)}
        </Words>
        <AccountRows />
      </Section>
    </Screen>
  );
}
