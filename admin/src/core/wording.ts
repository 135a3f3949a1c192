import { format } from 'date-fns/format';

/** A member, who may have left or not yet written a name. */
export const nameOf = (member: { name: string } | null) =>
  member ? member.name || 'A member with no name yet' : 'A former member';

export const dayOf = (at: string) => format(at, 'd MMM yyyy');
export const momentOf = (at: string) => format(at, 'd MMM yyyy, HH:mm');
