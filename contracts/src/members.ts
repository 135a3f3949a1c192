import * as z from 'zod';

import { instant, recordId } from './common';
import { endpoint } from './endpoint';
import { PAGE_SIZE, TEXT_LIMITS } from './limits';
import { ownSignalSet, signalEdits, signalSet } from './signals';
import { textField } from './text';

/** Enough to show a name and a face. */
export const memberFace = z.object({
  id: recordId,
  name: z.string(),
  photoUrl: z.string().nullable().describe('A path on this server; it needs the bearer token.'),
});
export type MemberFace = z.infer<typeof memberFace>;

/** A member as one viewer may see them. */
export const memberCard = memberFace.extend({
  headline: z.string(),
  availableUntil: instant.nullable().describe('Set only while Networking Mode is on.'),
  connected: z.boolean().describe('Whether the viewer is connected to them.'),
  signals: signalSet,
});
export type MemberCard = z.infer<typeof memberCard>;

export const ownProfile = memberCard.omit({ connected: true }).extend({
  email: z.string(),
  signals: ownSignalSet,
  profileComplete: z.boolean(),
  suspended: z.boolean(),
  isPremium: z.boolean(),
  premiumExpiresAt: instant.nullable(),
  isCurator: z.boolean(),
});
export type OwnProfile = z.infer<typeof ownProfile>;

export const profileDetails = z.object({
  name: textField('Your name', TEXT_LIMITS.name, { whenEmpty: 'Enter your name.', oneLine: true }),
  headline: textField('Your headline', TEXT_LIMITS.headline, {
    whenEmpty: 'Enter a headline, such as what you do.',
    oneLine: true,
  }),
});

export const meApi = {
  read: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'My profile',
    access: 'account',
    reply: ownProfile,
    refreshOn: ['me'],
  }),
  editDetails: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change my name or headline',
    access: 'account',
    body: profileDetails.partial(),
    reply: ownProfile,
  }),
  editSignals: endpoint({
    method: 'PATCH',
    path: '/me/signals',
    summary: 'Write, correct or confirm my signals, or change their audience',
    access: 'account',
    body: signalEdits,
    reply: ownProfile,
  }),
};

export const cardsApi = {
  current: endpoint({
    method: 'GET',
    path: '/member-cards',
    summary: 'These members as I may see them now, to bring a cache up to date',
    access: 'member',
    query: z.object({
      ids: z
        .string({ error: 'Give the members’ ids, joined by commas.' })
        .transform(joined => joined.split(','))
        .pipe(z.array(recordId).max(PAGE_SIZE.max, `Ask for at most ${PAGE_SIZE.max} members.`))
        .describe(`At most ${PAGE_SIZE.max} ids, joined by commas.`),
    }),
    reply: z.object({ items: z.array(memberCard).describe('Hidden members are left out.') }),
  }),
};
