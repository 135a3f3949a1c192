import { eventsApi, type Submission } from '@intro-network/contracts/events';

import { usePages } from '@core/api/reads';

import { submissionWrite } from '../services/submissions';

export type OwnSubmission = Pick<
  Submission,
  'id' | 'title' | 'startsAt' | 'endsAt' | 'timeZone' | 'venue' | 'rejectionReason'
> & { status: Submission['status'] | 'unsent' };

/** My submissions, newest first, starting with those still waiting on this device. */
export function useSubmissions() {
  const list = usePages(eventsApi.mySubmissions, { query: {} });
  const unsent = submissionWrite
    .usePending()
    .map(({ key, input }): OwnSubmission => ({
      ...input.body,
      id: key,
      status: 'unsent',
      rejectionReason: null,
    }))
    .reverse();
  const items: OwnSubmission[] | undefined =
    unsent.length > 0 ? [...unsent, ...(list.items ?? [])] : list.items;
  return { ...list, items };
}
