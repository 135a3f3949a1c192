import { type MutedMember, mutesApi } from '@intro-network/contracts/feed';

import { usePages } from '@core/api/reads';
import { Button } from '@shared/kit/Button';
import { Row, Stack } from '@shared/kit/Layout';
import { ListScreen } from '@shared/kit/ListScreen';
import { NothingHere } from '@shared/kit/States';
import { showDone } from '@shared/kit/toasts';
import { MemberLink } from '@shared/members/MemberHeader';

import { useStyles } from '../components/Feed.styles';
import { unmute, useUnsentMutes } from '../services/mutes';
import { WORDS } from '../wording';

function MutedRow({ member }: { member: MutedMember }) {
  function bringBack() {
    unmute(member);
    showDone(WORDS.unmuted(member.name));
  }
  return (
    <Row inset overflow="stack" style={useStyles().mutedRow}>
      <Stack grow>
        <MemberLink member={member} />
      </Stack>
      <Button
        kind="secondary"
        compact
        label={WORDS.unmute}
        name={WORDS.unmuteName(member.name)}
        onPress={bringBack}
      />
    </Row>
  );
}

export function MutedScreen() {
  const list = usePages(mutesApi.list, { query: {} });
  const unsent = useUnsentMutes();
  return (
    <ListScreen
      title={WORDS.mutedTitle}
      lead={WORDS.mutedLead}
      list={{ ...list, items: list.items?.filter(({ id }) => unsent.get(id) ?? true) }}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MutedRow member={item} />}
      empty={<NothingHere icon="volume-mute-outline" message={WORDS.nobodyMuted} />}
    />
  );
}
