import { feedApi, mutesApi } from '@intro-network/contracts/feed';

import type { Platform } from '../platform/platform';
import { listMuted, mute, unmute } from './mutes';
import { readFeed } from './pages';
import { markSeen, readProgress } from './progress';
import { publishEntry } from './publishing';

export function mountUpdates({ serve, on }: Platform) {
  on('signalsPublished', publishEntry);

  serve(feedApi.read, (reading, { query }) => readFeed(reading, query));
  serve(feedApi.progress, (reading, { query }) => readProgress(reading, query.kind));
  serve(feedApi.markSeen, (work, { body }) => markSeen(work, body.seen));

  serve(mutesApi.list, (reading, { query }) => listMuted(reading, query));
  serve(mutesApi.mute, (work, { params }) => mute(work, params.memberId));
  serve(mutesApi.unmute, (work, { params }) => unmute(work, params.memberId));
}
