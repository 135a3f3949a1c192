import { profileViewsApi } from '@intro-network/contracts/premium';
import { useNavigation } from '@react-navigation/native';

import { problemOf } from '@core/api/http';
import { usePages } from '@core/api/reads';
import { useMe } from '@core/session/me';
import { Button } from '@shared/kit/Button';
import { ListScreen } from '@shared/kit/ListScreen';
import { Screen } from '@shared/kit/Screen';
import { NothingHere } from '@shared/kit/States';
import { MemberRow } from '@shared/members/MemberHeader';
import { Age } from '@shared/time/Age';

import { WORDS } from '../wording';

export function ViewersScreen() {
  const navigation = useNavigation();
  const { isPremium } = useMe();
  // Not kept on the device, so that the list ends with Premium.
  const list = usePages(
    profileViewsApi.list,
    { query: {} },
    { enabled: isPremium, fleeting: true },
  );

  if (!isPremium || problemOf(list.error).code === 'premium_required') {
    return (
      <Screen title={WORDS.viewers}>
        <NothingHere icon="eye-outline" message={WORDS.viewersLocked}>
          <Button label={WORDS.seePremium} onPress={() => navigation.navigate('Paywall')} />
        </NothingHere>
      </Screen>
    );
  }

  return (
    <ListScreen
      title={WORDS.viewers}
      lead={WORDS.viewersLead}
      list={list}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MemberRow member={item} aside={<Age at={item.viewedAt} />} />}
      empty={
        <NothingHere icon="eye-outline" message={WORDS.noViewers}>
          <Button
            kind="secondary"
            label={WORDS.editSignals}
            onPress={() => navigation.navigate('SignalEditor')}
          />
        </NothingHere>
      }
    />
  );
}
