import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

export const sectionOf = async (person, section) =>
  (await person.get(`/intros?section=${section}&limit=100`)).items;

export const idsIn = async (person, section) =>
  (await sectionOf(person, section)).map(({ id }) => id);

export const joinMany = (community, count) =>
  Promise.all(Array.from({ length: count }, (_, at) => community.join(`Member ${at}`)));

/** Cleo, who is connected to Ana and to Ben. */
export async function joinTrio(community, benProfile) {
  const [ana, ben, cleo] = await Promise.all([
    community.join('Ana'),
    community.join('Ben', benProfile),
    community.join('Cleo'),
  ]);
  await community.connect(cleo, ana);
  await community.connect(cleo, ben);
  return { ana, ben, cleo };
}

/** Listens as a member. The result gives every change since it was last called, with none in flight. */
export async function changesFor(community, person) {
  const { heard } = await community.listen(person);
  return async () => {
    const marker = { topic: 'me', id: randomUUID() };
    await community.platform.transact(async work => work.announce([person.id], marker));
    await expect.poll(() => heard.at(-1)?.[1]).toEqual(marker);
    return heard
      .splice(0)
      .slice(0, -1)
      .map(([, change]) => change);
  };
}
