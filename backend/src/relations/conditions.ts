import { sql, type SQLWrapper } from 'drizzle-orm';

/** A member's id, or the column or placeholder that holds one. */
export type MemberRef = string | SQLWrapper;

// Drizzle drops the table name from a column at the top level of a selected expression, which
// would bind it to the subquery's table. Nesting it keeps the name.
const qualified = (member: MemberRef) => sql`${member}`;

export const connectedPair = (one: MemberRef, other: MemberRef) => sql<boolean>`exists (
  select from connections link
  where link.member_id = ${qualified(one)} and link.other_id = ${qualified(other)})`;

/** Neither has blocked the other. The viewer's blocks are read once for a whole list. */
export const unblockedPair = (
  viewer: MemberRef,
  other: MemberRef,
) => sql<boolean>`(${other} not in (
  select blocked_id from blocks where blocker_id = ${viewer}
  union all select blocker_id from blocks where blocked_id = ${viewer}))`;
