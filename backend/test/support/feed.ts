import { randomUUID } from 'node:crypto';

import { chunk, range } from 'es-toolkit';

import { after } from '../../src/platform/clock';
import { members } from '../../src/platform/tables/members';
import { connections } from '../../src/platform/tables/relations';
import { feedEntries } from '../../src/platform/tables/updates';

/** Every entry of a member's feed, read page by page. */
export async function readAll(reader, query = {}) {
  const entries = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await reader.get(`/feed?${new URLSearchParams({ ...query, cursor })}`);
    entries.push(...page.items);
    cursor = page.nextCursor;
  }
  return entries;
}

/**
 * Quickly gives a reader `count` more entries, each a need from a connection of its own, who has no
 * account. The newest is by "`label` 1", the next by "`label` 2", and each is `apart` ms older.
 */
export async function addAuthors(community, reader, count, { label = 'Author', apart = 0 } = {}) {
  const authors = range(count, 0, -1).map(row => ({ id: randomUUID(), row }));
  await community.platform.transact(async ({ db, now, announce }) => {
    const timeOf = row => after(now, (1 - row) * apart);
    const createdAt = new Date(0);
    for (const batch of chunk(authors, 500)) {
      await db.insert(members).values(
        batch.map(({ id, row }) => ({
          id,
          name: `${label} ${row}`,
          headline: 'Founder',
          profileComplete: true,
          createdAt,
          signals: {
            needNow: {
              text: `Someone who knows ${'a great deal '.repeat(row % 5)}about topic ${row}`,
              audience: 'connections',
              version: 1,
              updatedAt: timeOf(row).toISOString(),
              confirmedAt: null,
            },
          },
        })),
      );
      await db.insert(connections).values(
        batch.flatMap(({ id }) => [
          { memberId: reader.id, otherId: id, createdAt },
          { memberId: id, otherId: reader.id, createdAt },
        ]),
      );
      await db
        .insert(feedEntries)
        .values(
          batch.map(({ id, row }) => ({ authorId: id, kinds: ['needNow'], at: timeOf(row) })),
        );
    }
    announce([reader.id], { topic: 'feed', id: authors.at(-1).id });
  });
}
