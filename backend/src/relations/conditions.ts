import { sql, type SQLWrapper } from 'drizzle-orm';

/** A member's id, or the column or placeholder that holds one. */
export type MemberRef = string | SQLWrapper;

// Drizzle drops the table name from a column at the top level of a selected expression, which
// would bind it to the subquery's table. Nesting it keeps the name.
const qualified = (member: MemberRef) => sql`${member}`;

export const connectedPair = (one: MemberRef, other: MemberRef) => sql<boolean>`exists (
  select from connections link
  where link.member_id = ${qualified(one)} and link.other_id = ${qualified(other)})`;

const notBlockedBy = (blocker: MemberRef, blocked: MemberRef) => sql`not exists (
  select from blocks block
  where block.blocker_id = ${qualified(blocker)} and block.blocked_id = ${qualified(blocked)})`;

/** Neither has blocked the other. */
export const unblockedPair = (one: MemberRef, other: MemberRef) =>
  sql<boolean>`(${notBlockedBy(one, other)} and ${notBlockedBy(other, one)})`;
