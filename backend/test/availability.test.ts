import { describe, expect, it } from 'vitest';

import { after, HOUR, MINUTE } from '../src/platform/clock';
import { testCommunity } from './support/testCommunity';

const community = await testCommunity();
community.freeze();
const fromNow = milliseconds => after(community.now(), milliseconds).toISOString();
const setUntil = (member, until, headers) =>
  member.send('PUT', '/me/availability', { until }, headers);
const untilOf = async member => (await member.get('/me')).availableUntil;

describe('Networking Mode', () => {
  it('tells connections, and ends by itself even if the write is sent again', async () => {
    const [ana, ben] = [await community.join('Ana'), await community.join('Ben')];
    await community.connect(ana, ben);
    const socket = await community.listen(ben);
    const until = fromNow(HOUR);
    const turnOn = () => setUntil(ana, until, { 'idempotency-key': 'on' });

    expect((await turnOn()).body.availableUntil).toBe(until);
    await expect.poll(() => socket.heard).toEqual([['changed', { topic: 'member', id: ana.id }]]);
    community.advance(HOUR - 1);
    await community.platform.doChores();
    expect(await untilOf(ana)).toBe(until);
    community.advance(1);
    expect(await untilOf(ana)).toBeNull();
    expect((await turnOn()).body.availableUntil).toBeNull();
  });

  it('lasts 12 hours at most, allowing for a clock that is slightly ahead', async () => {
    const ana = await community.join('Ana');
    const longest = fromNow(12 * HOUR);
    expect((await setUntil(ana, fromNow(12 * HOUR + 2 * MINUTE))).status).toBe(200);
    expect(await untilOf(ana)).toBe(longest);

    for (const until of [fromNow(12 * HOUR + 6 * MINUTE), '9999-12-31T23:59:59Z', '6 pm']) {
      const refusal = await setUntil(ana, until);
      expect(refusal).toMatchObject({
        status: 400,
        body: { fields: { until: expect.any(String) } },
      });
    }
    expect((await ana.send('PUT', '/me/availability', { untill: longest })).status).toBe(400);
    expect(await untilOf(ana)).toBe(longest);
  });

  it('turns off on null, and on a queued write that arrives after its end', async () => {
    const ana = await community.join('Ana');
    for (const body of [null, { until: null }, { until: fromNow(-MINUTE) }]) {
      await setUntil(ana, fromNow(HOUR));
      expect((await ana.put('/me/availability', body)).availableUntil).toBeNull();
    }
  });
});
