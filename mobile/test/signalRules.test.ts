import { afterEdits, staleKinds } from '@intro-network/contracts/signals';
import { describe, expect, it } from '@jest/globals';

import { ownersIn, withCurrentSignals } from '@features/signals/services/cachedSignals';
import { draftOf, editsOf, reopen, standingOf } from '@features/signals/services/signalDraft';
import { joinEdits, rebaseEdits, withWaitingEdits } from '@features/signals/services/waitingEdits';

const [MONDAY, TUESDAY] = ['2030-07-01T09:00:00.000Z', '2030-07-02T09:00:00.000Z'];
const signal = (text, more) => ({
  text,
  audience: 'members',
  updatedAt: MONDAY,
  confirmedAt: null,
  ...more,
});

describe('saves that wait in the queue', () => {
  const saved = { needNow: signal('Saved', { version: 4 }) };
  const edit = (text, more) => ({
    needNow: { text, audience: 'members', version: 4, smallFix: false, ...more },
  });
  const newsOf = (...edits) => afterEdits(saved, edits.reduce(joinEdits), TUESDAY).news;

  it('are news when any of them was, and otherwise not', () => {
    const [fix, news] = [edit('Saved.', { smallFix: true }), edit('New')];
    const narrowing = { needNow: { audience: 'connections', version: 4 } };
    expect([newsOf(fix, news), newsOf(news, fix)]).toEqual([['needNow'], ['needNow']]);
    expect([newsOf(fix, fix), newsOf(fix, narrowing), newsOf(narrowing, fix)]).toEqual([
      [],
      [],
      [],
    ]);
  });

  it('show at once, and keep answering to the version that the first began from', () => {
    const elsewhere = { needNow: signal('Elsewhere', { version: 5 }) };
    const shown = withWaitingEdits(elsewhere, [edit('First')], TUESDAY);
    expect(shown.needNow).toMatchObject({ text: 'First', version: 4 });

    const second = editsOf({ needNow: { ...draftOf(shown.needNow), text: 'Second' } }, shown);
    expect(staleKinds(elsewhere, second)).toEqual(['needNow']);
  });

  it('move onto this device’s own save, but not onto one from another device', () => {
    const [first, second] = [edit('First'), edit('Second')];
    const ours = afterEdits(saved, first, TUESDAY).signals;
    const theirs = afterEdits(ours, { needNow: { text: 'Elsewhere' } }, TUESDAY).signals;

    expect(staleKinds(ours, rebaseEdits(second, first, ours))).toEqual([]);
    expect(staleKinds(theirs, rebaseEdits(second, first, theirs))).toEqual(['needNow']);
  });

  it('give way, once refused, to words typed since', () => {
    const now = signal('Elsewhere', { version: 5 });
    const reopened = reopen({ ...draftOf(now), text: 'Typed since' }, edit('Refused').needNow, now);
    expect([reopened.text, standingOf(reopened, now)]).toEqual(['Typed since', 'clash']);
  });
});

describe('cached signals', () => {
  const before = { workingOn: signal('Typo'), needNow: signal('Old'), openTo: signal('Hidden') };
  const row = { id: '17', author: { id: 'ana', name: 'Ana' }, signals: before };
  const now = { workingOn: signal('Fixed'), needNow: signal('New', { updatedAt: TUESDAY }) };
  const cards = card => new Map([['ana', card && { id: 'ana', name: 'Ana Silva', ...card }]]);
  const connected = cards({ connected: true, signals: now });

  it('are found at any depth, and only those asked about change', () => {
    const intro = { id: 'intro', people: ['ana', 'ben'].map(id => ({ id, signals: before })) };
    const data = { pages: [{ items: [intro], nextCursor: null }], pageParams: [undefined] };

    expect([...ownersIn([data, row, undefined])]).toEqual(['ana', 'ben']);
    const { people } = withCurrentSignals(data, connected, false).pages[0].items[0];
    expect(people.map(({ signals }) => signals)).toEqual([now, before]);
  });

  it('keep replaced wording in a feed row only while it is being read', () => {
    const [read, unread] = [true, false].map(shown => withCurrentSignals(row, connected, shown));
    expect(read.signals).toEqual({ workingOn: now.workingOn, needNow: before.needNow });
    expect(read.author.name).toBe('Ana Silva');
    expect(unread.signals).toEqual({ workingOn: now.workingOn });
  });

  it('leave a feed row when its author is hidden or no longer a connection', () => {
    for (const gone of [cards(undefined), cards({ connected: false, signals: now })]) {
      expect(withCurrentSignals(row, gone, true).signals).toEqual({});
    }
  });
});
