import { and, eq } from 'drizzle-orm';

import { Refusal } from '../../platform/refusal';
import { inviteOpenAt, invites } from '../../platform/tables/invites';
import { members } from '../../platform/tables/members';
import type { Reading, Work } from '../../platform/work';
import { lockMembers } from '../../relations/application';
import { requestFromInviter } from '../requests';
import { readCode } from './code';

async function findUsable({ db, now }: Reading, code: string) {
  const [invite] = await db
    .select({ id: invites.id, inviterId: invites.inviterId, inviterName: members.name })
    .from(invites)
    .innerJoin(members, eq(members.id, invites.inviterId))
    .where(and(eq(invites.code, readCode(code)), inviteOpenAt(now), members.listed));
  return invite;
}

export async function previewInvite(reading: Reading, code: string) {
  const invite = await findUsable(reading, code);
  if (invite) return { inviterName: invite.inviterName };
  throw new Refusal(
    'not_found',
    'This invite is no longer open. You can still sign up without it.',
  );
}

/** A code that no longer works is passed over: it must not keep anyone from signing up or in. */
export async function spendCode(work: Work, memberId: string, code: string) {
  const { db, now } = work;
  const invite = await findUsable(work, code);
  if (!invite || invite.inviterId === memberId) return;

  await lockMembers(work, [memberId, invite.inviterId]);
  const [spent] = await db
    .update(invites)
    .set({ status: 'joined', joinedById: memberId })
    .where(and(eq(invites.id, invite.id), inviteOpenAt(now)))
    .returning();
  if (!spent) return;

  work.announce([spent.inviterId], { topic: 'invite', id: spent.id });
  const complete = await db.$count(members, and(eq(members.id, memberId), members.profileComplete));
  if (complete > 0) await requestFromInviter(work, spent.inviterId, memberId, spent.note);
}

/** Puts a request from whoever invited them before a member whose profile is now complete. */
export async function welcomeInvited(work: Work, memberId: string) {
  const spent = await work.db.select().from(invites).where(eq(invites.joinedById, memberId));
  for (const { inviterId, note } of spent)
    await requestFromInviter(work, inviterId, memberId, note);
}

/** The invite that brought a member in holds their contact, so it goes when they do. */
export const forgetInvitesUsedBy = ({ db }: Work, memberId: string) =>
  db.delete(invites).where(eq(invites.joinedById, memberId));
