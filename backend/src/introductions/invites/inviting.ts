import { type Invite, type InviteDetails, JOIN_PATH } from '@intro-network/contracts/invites';
import { INVITE_LIFE_DAYS, OPEN_INVITES } from '@intro-network/contracts/limits';
import { and, desc, eq, lte, ne, or } from 'drizzle-orm';

import { after, DAY } from '../../platform/clock';
import { onlyRow } from '../../platform/database/database';
import { notFound, Refusal } from '../../platform/refusal';
import { inviteOpenAt, invites } from '../../platform/tables/invites';
import type { ReadingAs, Work, WorkAs } from '../../platform/work';
import { lockMembers } from '../../relations/application';
import { newCode } from './code';
import { readContact, showContact } from './contact';

const linkOf = (origin: string, code: string) => `${origin}/${JOIN_PATH}/${code}`;

const openInvites = ({ db, now, viewerId }: ReadingAs) =>
  db
    .select()
    .from(invites)
    .where(and(eq(invites.inviterId, viewerId), inviteOpenAt(now)))
    .orderBy(desc(invites.createdAt), desc(invites.id));

export async function listInvites(reading: ReadingAs, origin: string) {
  const items = (await openInvites(reading)).map(
    ({ id, contact, note, code, createdAt, expiresAt }): Invite => ({
      id,
      contact: showContact(contact),
      note,
      code,
      link: linkOf(origin, code),
      createdAt: createdAt.toISOString(),
      expiresAt: expiresAt.toISOString(),
    }),
  );
  return { items, nextCursor: null };
}

async function storeInvite({ db, now, viewerId }: WorkAs, contact: string, note: string) {
  const made = await db
    .insert(invites)
    .values({
      inviterId: viewerId,
      contact,
      note,
      code: newCode(),
      status: 'open',
      createdAt: now,
      expiresAt: after(now, INVITE_LIFE_DAYS * DAY),
    })
    .returning();
  return onlyRow(made);
}

/** Never looks at accounts, so it cannot reveal whether the contact is a member. */
export async function inviteContact(work: WorkAs, details: InviteDetails, origin: string) {
  const { note } = details;
  const contact = readContact(details.contact, details.region);
  await lockMembers(work, [work.viewerId]);
  const open = await openInvites(work);
  const earlier = open.find(invite => invite.contact === contact);

  if (!earlier && open.length >= OPEN_INVITES) {
    throw new Refusal(
      'limit_reached',
      `You already have ${OPEN_INVITES} open invites. Revoke one, or wait until someone joins.`,
    );
  }
  if (earlier && note)
    await work.db.update(invites).set({ note }).where(eq(invites.id, earlier.id));
  const { id, code } = earlier ?? (await storeInvite(work, contact, note));

  work.announce([work.viewerId], { topic: 'invite', id });
  return { id, code, link: linkOf(origin, code), alreadyOpen: earlier !== undefined };
}

export async function revokeInvite({ db, now, viewerId, announce }: WorkAs, id: string) {
  const revoked = await db
    .update(invites)
    .set({ status: 'revoked' })
    .where(and(eq(invites.id, id), eq(invites.inviterId, viewerId), inviteOpenAt(now)))
    .returning({ id: invites.id });
  if (revoked.length === 0) throw notFound('invite');
  announce([viewerId], { topic: 'invite', id });
  return {};
}

/** An unused invite holds the contact of someone who never joined, so it is not kept. */
export const forgetUnusedInvites = ({ db, now }: Work) =>
  db
    .delete(invites)
    .where(
      and(
        ne(invites.status, 'joined'),
        or(eq(invites.status, 'revoked'), lte(invites.expiresAt, now)),
      ),
    );
