import { doorApi, type Guest } from '@intro-network/contracts/events';

import { usePages } from '@core/api/reads';
import type { ScreenProps } from '@core/routes';
import { useSearch } from '@shared/forms/useSearch';
import { Button } from '@shared/kit/Button';
import { Row, Stack } from '@shared/kit/Layout';
import { ListScreen } from '@shared/kit/ListScreen';
import { Mark } from '@shared/kit/Notice';
import { SearchField } from '@shared/kit/SearchField';
import { NothingHere } from '@shared/kit/States';
import { showDone } from '@shared/kit/toasts';
import { MemberHeader } from '@shared/members/MemberHeader';

import { useStyles } from '../components/EventRow.styles';
import { checkIn } from '../services/checkIns';
import { DOOR } from '../wording';

function GuestRow({ eventId, guest }: { eventId: string; guest: Guest }) {
  async function admit() {
    await checkIn(eventId, { memberId: guest.id });
    showDone(DOOR.nameCheckedIn(guest.name));
  }
  return (
    <Stack style={useStyles().row}>
      <MemberHeader member={guest} />
      <Row>
        {guest.checkedInAt ? (
          <Mark icon="checkmark-circle" tone="success" label={DOOR.checkedIn} />
        ) : (
          <Button
            key={guest.id}
            kind="secondary"
            compact
            grow
            label={DOOR.checkIn}
            name={DOOR.checkInName(guest.name)}
            onPress={admit}
          />
        )}
      </Row>
    </Stack>
  );
}

export function GuestListScreen({ route: { params } }: ScreenProps<'GuestList'>) {
  const { q, field } = useSearch();
  const guests = usePages(
    doorApi.guests,
    { params: { id: params.id }, query: { q } },
    { keepPrevious: true, fleeting: true },
  );

  return (
    <ListScreen
      title={DOOR.byName}
      header={<SearchField label={DOOR.search} {...field} />}
      list={guests}
      keyExtractor={guest => guest.id}
      renderItem={({ item }) => <GuestRow eventId={params.id} guest={item} />}
      empty={<NothingHere icon="people-outline" message={q ? DOOR.noMatch : DOOR.nobodyGoing} />}
    />
  );
}
