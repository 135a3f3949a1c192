import { directoryApi } from '@intro-network/contracts/directory';
import type { MemberCard } from '@intro-network/contracts/members';
import { type SignalKind, signalKind } from '@intro-network/contracts/signals';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { wasUnreachable } from '@core/api/http';
import { useRead } from '@core/api/reads';
import type { ScreenProps } from '@core/routes';
import { Button } from '@shared/kit/Button';
import { Notice } from '@shared/kit/Notice';
import { Screen } from '@shared/kit/Screen';
import { Loaded } from '@shared/kit/States';
import { ConnectionPicker } from '@shared/members/ConnectionPicker';
import { useSavedConnections } from '@shared/members/savedConnections';

import { IntroSteps } from '../components/IntroSteps';
import { MAKE } from '../wording';

interface Props {
  id: string;
  /** Their card from the picker, which serves until their profile is read, and offline. */
  picked: MemberCard | undefined;
  prompt: SignalKind | undefined;
  onChangeFirst: () => void;
}

function WithFirstPerson({ id, picked, ...steps }: Props) {
  const profile = useRead(directoryApi.profile, { params: { id } });
  const saved = useSavedConnections()?.items.find(member => member.id === id);
  const offline = wasUnreachable(profile.error);
  const first = profile.data ?? picked ?? (offline ? saved : undefined);

  if (first?.connected) {
    const mutualIds = new Set(profile.data?.mutuals.map(mutual => mutual.id));
    return <IntroSteps first={first} mutualIds={mutualIds} {...steps} />;
  }
  return (
    <Screen title={MAKE.title}>
      <Loaded read={profile}>{() => <Notice message={MAKE.notConnected} />}</Loaded>
      {!profile.isPending && (
        <Button kind="secondary" label={MAKE.chooseAnother} onPress={steps.onChangeFirst} />
      )}
    </Screen>
  );
}

export function MakeIntroScreen({ route }: ScreenProps<'MakeIntro'>) {
  const navigation = useNavigation();
  const { personId, signal } = route.params ?? {};
  const [picked, setPicked] = useState<MemberCard>();

  function chooseFirst(member?: MemberCard) {
    setPicked(member);
    navigation.dispatch(CommonActions.setParams({ personId: member?.id, signal: undefined }));
  }

  return personId ? (
    <WithFirstPerson
      key={personId}
      id={personId}
      picked={picked?.id === personId ? picked : undefined}
      prompt={signalKind.safeParse(signal).data}
      onChangeFirst={() => chooseFirst()}
    />
  ) : (
    <ConnectionPicker title={MAKE.title} lead={MAKE.chooseFirst} onPick={chooseFirst} />
  );
}
