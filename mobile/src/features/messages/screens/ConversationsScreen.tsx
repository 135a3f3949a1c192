import { chatApi } from '@intro-network/contracts/chat';

import { usePages } from '@core/api/reads';
import { openTab } from '@core/routes';
import { Button } from '@shared/kit/Button';
import { ListScreen } from '@shared/kit/ListScreen';
import { NothingHere } from '@shared/kit/States';

import { ConversationRow } from '../components/ConversationRow';
import { MESSAGES } from '../wording';

export function ConversationsScreen() {
  return (
    <ListScreen
      title={MESSAGES.title}
      list={usePages(chatApi.list, { query: {} })}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ConversationRow conversation={item} />}
      empty={
        <NothingHere icon="chatbubbles-outline" message={MESSAGES.empty}>
          <Button label={MESSAGES.findPeople} onPress={() => openTab('Directory')} />
        </NothingHere>
      }
    />
  );
}
