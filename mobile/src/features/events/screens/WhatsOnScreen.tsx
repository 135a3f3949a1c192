import { eventsApi } from '@intro-network/contracts/events';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { usePages } from '@core/api/reads';
import { Button } from '@shared/kit/Button';
import { Choices } from '@shared/kit/Choices';
import { RowGroup } from '@shared/kit/Layout';
import { ListScreen } from '@shared/kit/ListScreen';
import { LinkRow } from '@shared/kit/Rows';
import { NothingHere } from '@shared/kit/States';

import { ChangeNotices } from '../components/ChangeNotices';
import { EventRow } from '../components/EventRow';
import { SubmitButton } from '../components/SubmitButton';
import { useSubmissions } from '../hooks/useSubmissions';
import { usePasses } from '../stores/passes';
import { SUBMIT, WHATS_ON } from '../wording';

const VIEWS = (['all', 'going', 'begun'] as const).map(value => ({
  value,
  label: WHATS_ON.views[value],
}));

export function WhatsOnScreen() {
  const navigation = useNavigation();
  const [view, setView] = useState<keyof typeof WHATS_ON.views>('all');
  const hasSubmitted = Boolean(useSubmissions().items?.length);
  const lists = {
    all: usePages(eventsApi.list, { query: {} }),
    going: { items: usePasses(passes => passes.events) },
    begun: usePages(eventsApi.myRsvps, { query: { when: 'begun' } }, { enabled: view === 'begun' }),
  };

  return (
    <ListScreen
      title={WHATS_ON.title}
      actions={<SubmitButton />}
      header={
        <>
          <ChangeNotices />
          {hasSubmitted && (
            <RowGroup>
              <LinkRow
                icon="paper-plane-outline"
                label={SUBMIT.submissions}
                onPress={() => navigation.navigate('Submissions')}
              />
            </RowGroup>
          )}
          <Choices
            label={WHATS_ON.show}
            labelHidden
            options={VIEWS}
            value={view}
            onChange={setView}
          />
        </>
      }
      list={lists[view]}
      keyExtractor={event => event.id}
      renderItem={({ item }) => <EventRow event={item} />}
      empty={
        <NothingHere icon="calendar-outline" message={WHATS_ON.empty[view]}>
          {view !== 'all' && <Button label={WHATS_ON.seeAll} onPress={() => setView('all')} />}
        </NothingHere>
      }
    />
  );
}
