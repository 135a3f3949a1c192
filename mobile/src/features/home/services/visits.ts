import { feedApi, type FeedPage, type FeedProgress } from '@intro-network/contracts/feed';
import type { SignalKind } from '@intro-network/contracts/signals';
import { randomUUID } from 'expo-crypto';

import { queryClient } from '@core/api/cache';
import { callApi } from '@core/api/http';

import { type Place, recentPlace, useBookmark } from '../stores/bookmark';
import { cachedMutedIds, fetchMutedIds } from './mutes';

export interface HeldPage extends FeedPage {
  /** Who was muted when it was read, and so is missing from it. */
  leftOut: string[];
}

/** What is fixed when the feed is opened, so that nothing changes under the reader. */
export interface Marks {
  kind?: SignalKind;
  /** The newest entry then. Later ones wait behind "Show new updates". */
  head: number;
  /** Where the caught-up line is drawn. */
  line: number;
  lastConnectedAt: string | null;
}

/** One opening of the feed. Paging extends it, and asking for what is new replaces it. */
export interface Visit {
  id: string;
  marks: Marks;
  /** The pages that it begins with. There are none until the server has first answered. */
  pages?: HeldPage[];
  /** Where to scroll to once they are drawn. */
  landing?: Place;
}

interface Top {
  page: HeldPage;
  progress: FeedProgress;
}

type Surroundings = Required<Pick<Visit, 'marks' | 'pages'>>;

const topKey = (kind?: SignalKind) => [feedApi.read.path, 'top', kind ?? 'all'];
const SURROUNDINGS_KEY = [feedApi.read.path, 'surroundings'];

function visitAt(top: Top | undefined, kind?: SignalKind): Visit {
  const marks = {
    kind,
    head: top?.page.items[0]?.position ?? 0,
    line: Math.max(top?.progress.seen ?? 0, useBookmark.getState().seen),
    lastConnectedAt: top?.progress.lastConnectedAt ?? null,
  };
  return { id: randomUUID(), marks, pages: top && [top.page] };
}

/** The top of the feed as this device last read it. */
export const cachedVisit = (kind?: SignalKind) =>
  visitAt(queryClient.getQueryData<Top>(topKey(kind)), kind);

export async function freshVisit(kind?: SignalKind): Promise<Visit> {
  const top = await queryClient.fetchQuery({
    queryKey: topKey(kind),
    staleTime: 0,
    async queryFn(): Promise<Top> {
      const [page, progress, leftOut] = await Promise.all([
        callApi(feedApi.read, { query: { kind } }),
        callApi(feedApi.progress, { query: { kind } }),
        fetchMutedIds(),
      ]);
      return { page: { ...page, leftOut }, progress };
    },
  });
  return visitAt(top, kind);
}

/** A page of a visit. Reading upwards stops at its head. */
export async function fetchPage(
  { kind, head }: Marks,
  start: { cursor?: string; from?: number },
  signal?: AbortSignal,
): Promise<HeldPage> {
  const page = await callApi(feedApi.read, { query: { kind, ...start } }, { signal });
  const reachesHead = page.items.some(({ position }) => position >= head);
  return {
    items: page.items.filter(({ position }) => position <= head),
    nextCursor: page.nextCursor,
    previousCursor: reachesHead ? null : page.previousCursor,
    leftOut: cachedMutedIds(),
  };
}

/** The same visit, moved to the pages on either side of its caught-up line. */
export async function visitAtLine(marks: Marks): Promise<Visit> {
  const seen = await fetchPage(marks, { from: marks.line });
  const cursor = seen.previousCursor;
  const pages = cursor ? [await fetchPage(marks, { cursor }), seen] : [seen];
  return { id: randomUUID(), marks, pages };
}

/** Keeps the page being read and its two neighbours on the device, however deep they lie. */
export function keepSurroundings(marks: Marks, pages: HeldPage[], reading: number) {
  const around = pages.slice(Math.max(reading - 1, 0), reading + 2);
  queryClient.setQueryData<Surroundings>(SURROUNDINGS_KEY, { marks, pages: around });
}

/** Where the reader was before a recent restart, or else the top. */
export function firstVisit(): Visit {
  const landing = recentPlace();
  const kept = queryClient.getQueryData<Surroundings>(SURROUNDINGS_KEY);
  const holdsPlace = kept?.pages.some(({ items }) =>
    items.some(({ position }) => position === Number(landing?.key)),
  );
  return landing && kept && holdsPlace ? { id: randomUUID(), ...kept, landing } : cachedVisit();
}
