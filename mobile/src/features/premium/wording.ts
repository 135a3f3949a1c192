import { DRAFTS_PER_DAY } from '@intro-network/contracts/limits';
import type { DrafterKind, Entitlement, Plan } from '@intro-network/contracts/premium';
import { format } from 'date-fns/format';

import { WRITTEN_BY } from '@shared/premium/wording';

const money = (cents: number, currency: string) =>
  new Intl.NumberFormat('en', { style: 'currency', currency }).format(cents / 100);
const dayOf = (at: string) => format(at, 'd MMMM yyyy');

export const WORDS = {
  title: 'Premium',
  lead: 'Reach the people who can help.',
  benefits: {
    drafts: 'Draft messages, refine signals',
    draftsDetail: (drafter?: DrafterKind) =>
      `Up to ${DRAFTS_PER_DAY} a day. ${drafter ? WRITTEN_BY[drafter] : ''}`.trim(),
    viewers: 'See who viewed your profile',
    directory: 'Be listed first in the Directory',
    events: 'Submit events for the community',
    requests: 'No weekly limit on requests',
  },

  choosePlan: 'Choose a plan',
  plans: { monthly: 'Monthly', annual: 'Annual' },
  price: ({ priceInCents, currency, days }: Plan) =>
    `${money(priceInCents, currency)} for ${days} days`,
  buy: { monthly: 'Buy the monthly plan', annual: 'Buy the annual plan' },
  startTrial: (days: number) => `Try it free for ${days} days`,
  sandbox: 'This is a sandbox store. Nothing is charged.',
  storeOff: 'Premium is not sold in this community. Ask a curator for it.',
  terms: 'Plans and the trial start today and do not renew. When Premium ends, your data stays.',
  restore: 'Restore purchases',
  bought: 'You have Premium.',
  nothingToRestore: 'This account has no current purchase to restore.',
  standing: ({ active, source }: Entitlement, endsAt: string) =>
    `Your ${source === 'trial' ? 'free trial' : 'Premium'} ${active ? 'runs until' : 'ended on'} ${dayOf(endsAt)}.`,

  viewers: 'Who viewed you',
  teaser: 'See your visitors with Premium',
  viewersLead: 'Newest first. Premium members can see your visits too.',
  viewersLocked: 'Premium shows who has opened your profile.',
  seePremium: 'See Premium',
  noViewers: 'Nobody has opened your profile yet. Fresh signals give people a reason to.',
  editSignals: 'Edit my signals',
};
