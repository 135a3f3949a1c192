import { directoryApi, type MemberProfile } from '@intro-network/contracts/directory';
import { useNavigation } from '@react-navigation/native';
import { isEmptyObject } from 'es-toolkit';

import { useRead } from '@core/api/reads';
import type { ScreenProps } from '@core/routes';
import { RowGroup, Stack } from '@shared/kit/Layout';
import { LinkRow } from '@shared/kit/Rows';
import { Screen } from '@shared/kit/Screen';
import { Loaded } from '@shared/kit/States';
import { Words } from '@shared/kit/Words';
import { SignalList } from '@shared/signals/SignalList';
import { SignalOffers } from '@shared/signals/SignalOffers';

import { Mutuals } from '../components/Mutuals';
import { ProfileTop } from '../components/ProfileTop';
import { RelationshipActions } from '../components/RelationshipActions';
import { useRecordVisit } from '../hooks/useRecordVisit';
import { WORDS } from '../wording';

function PrivateActions({ member: { id: memberId, connected } }: { member: MemberProfile }) {
  const navigation = useNavigation();
  return (
    <Stack>
      <RowGroup>
        <LinkRow
          icon="create-outline"
          label={WORDS.note}
          detail={WORDS.noteDetail}
          onPress={() => navigation.navigate('NoteEditor', { memberId })}
        />
        <LinkRow
          icon="shield-outline"
          label={WORDS.safety(connected)}
          onPress={() => navigation.navigate('MemberSafety', { memberId })}
        />
      </RowGroup>
      <Words variant="label" tone="quiet">
        {WORDS.visitsShown}
      </Words>
    </Stack>
  );
}

function Profile({ member }: { member: MemberProfile }) {
  useRecordVisit(member);
  return (
    <>
      <ProfileTop member={member} />
      <RelationshipActions member={member} />
      {isEmptyObject(member.signals) ? (
        <Words tone="quiet">{WORDS.signalsHidden}</Words>
      ) : (
        <SignalList
          signals={member.signals}
          below={kind =>
            member.connected && (
              <SignalOffers member={member} kind={kind} quiet={kind !== 'needNow'} />
            )
          }
        />
      )}
      <Mutuals mutuals={member.mutuals} />
      {member.relationship !== 'self' && <PrivateActions member={member} />}
    </>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const read = useRead(directoryApi.profile, { params: { id: route.params.id } });
  return (
    <Screen title={read.data ? undefined : WORDS.member}>
      <Loaded read={read}>{member => <Profile member={member} />}</Loaded>
    </Screen>
  );
}
