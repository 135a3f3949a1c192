import { safetyApi } from '@intro-network/contracts/safety';

import { usePages } from '@core/api/reads';
import { ListScreen } from '@shared/kit/ListScreen';
import { NothingHere } from '@shared/kit/States';

import { BlockedRow } from '../components/BlockedRow';
import { unblockWrite } from '../services/safetyWrites';
import { WORDS } from '../wording';

export function BlockedScreen() {
  const list = usePages(safetyApi.blocked, { query: {} });
  const leaving = unblockWrite.usePending().map(({ input }) => input.params.memberId);
  const items = list.items?.filter(({ id }) => !leaving.includes(id));

  return (
    <ListScreen
      title={WORDS.blockedTitle}
      lead={items?.length ? WORDS.blockedLead : undefined}
      list={{ ...list, items }}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <BlockedRow member={item} />}
      empty={<NothingHere icon="shield-checkmark-outline" message={WORDS.nobodyBlocked} />}
    />
  );
}
