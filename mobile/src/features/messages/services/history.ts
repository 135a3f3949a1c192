import { chatApi, type ChatMessage, type HistoryQuery } from '@intro-network/contracts/chat';
import { type InfiniteData, queryOptions } from '@tanstack/react-query';
import { chunk } from 'es-toolkit';

import { queryClient, queryKeyOf } from '@core/api/cache';
import { callApi } from '@core/api/http';

const PAGE = 50;

/** An unbroken run of messages. As pages, newest first, so that the device keeps the newest. */
type History = InfiniteData<ChatMessage[], never>;

const keyOf = (id: string) => queryKeyOf(chatApi.history, { params: { id } });
const known = (id: string) => queryClient.getQueryData<History>(keyOf(id))?.pages.flat();

/** What is known plus `more`, as far back from the newest as there is no gap. */
function joined(id: string, more: ChatMessage[]): History {
  const bySeq = new Map([...(known(id) ?? []), ...more].map(message => [message.seq, message]));
  const newestFirst = [...bySeq.values()].sort((one, other) => other.seq - one.seq);
  const newest = newestFirst[0]?.seq;
  const unbroken = newestFirst.filter(({ seq }, at) => seq + at === newest);
  return { pages: chunk(unbroken, PAGE), pageParams: [] };
}

const fetchPage = (id: string, query: Partial<HistoryQuery>, signal?: AbortSignal) =>
  callApi(chatApi.history, { params: { id }, query: { limit: PAGE, ...query } }, { signal });

/** Reading it again fetches only what is new. */
export const historyOptions = (id: string) =>
  queryOptions({
    queryKey: keyOf(id),
    meta: { refreshOn: ['conversation'] },
    async queryFn({ signal }) {
      const after = known(id)?.[0]?.seq;
      const page = await fetchPage(id, { after }, signal);
      // From far behind it is quicker to start again at the newest, and page back from there.
      const farBehind = after !== undefined && page.nextCursor !== null;
      return joined(id, (farBehind ? await fetchPage(id, {}, signal) : page).items);
    },
    select: ({ pages }) => pages.flat().reverse(),
  });

export async function catchUp(id: string) {
  // A read already under way may have started before the messages that were missed.
  await queryClient.cancelQueries({ queryKey: keyOf(id) });
  await queryClient.invalidateQueries({ queryKey: keyOf(id) });
}

function add(id: string, more: ChatMessage[]) {
  // Signing out has emptied the cache, and a late answer must not fill it again.
  if (known(id)) queryClient.setQueryData(keyOf(id), joined(id, more));
}

/** Shows a message from the socket. One that would leave a gap is fetched with those before it. */
export async function receive(message: ChatMessage) {
  const { conversationId: id, seq } = message;
  const messages = known(id);
  if (messages && seq <= (messages[0]?.seq ?? 0) + 1) add(id, [message]);
  else await catchUp(id);
}

export async function loadEarlier(id: string) {
  add(id, (await fetchPage(id, { before: known(id)?.at(-1)?.seq })).items);
}
