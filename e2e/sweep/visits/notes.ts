import { button, field, text } from '../../support/test';

const ofNote = ({ note }) => ({ id: note.id });

export const visits = {
  NoteEditor: { params: ({ friend }) => ({ memberId: friend.id }) },
  'NoteEditor: choosing a person': {
    async act(page) {
      await button(page, 'Save note').click();
      await field(page, 'Person (optional)').fill('Friend');
      await button(page, /^Friend/).waitFor();
    },
  },
  'NoteEditor: deleting': { params: ofNote, act: page => button(page, 'Delete note').click() },
  'NoteEditor: changed elsewhere': {
    params: ofNote,
    async act(page) {
      const stale = { status: 409, json: { code: 'stale', message: 'It was changed.' } };
      await page.route('**/api/notes/*', route =>
        route.request().method() === 'PUT' ? route.fulfill(stale) : route.continue(),
      );
      await button(page, 'Save note').click();
      await text(page, 'From your other device').waitFor();
    },
  },
  'Notes: none': { as: 'friend' },
};
