import { introsApi } from '@intro-network/contracts/intros';
import { requestsApi } from '@intro-network/contracts/requests';

import { queuedWrite } from '@core/queue/queuedWrite';
import { useQueue } from '@core/queue/store';
import { requestSending } from '@shared/members/requestSending';

const CONNECTING = { refresh: ['request', 'intro', 'connection', 'conversation'] } as const;
const REQUEST = { refresh: ['request'] } as const;
const INTRO = { refresh: ['intro'] } as const;

export const requestWrites = {
  accept: queuedWrite(requestsApi.accept, CONNECTING),
  decline: queuedWrite(requestsApi.decline, REQUEST),
  withdraw: queuedWrite(requestsApi.withdraw, REQUEST),
};

export const introWrites = {
  make: queuedWrite(introsApi.make, INTRO),
  ask: queuedWrite(introsApi.ask, INTRO),
  propose: queuedWrite(introsApi.propose, INTRO),
  accept: queuedWrite(introsApi.accept, CONNECTING),
  decline: queuedWrite(introsApi.decline, INTRO),
  withdraw: queuedWrite(introsApi.withdraw, INTRO),
};

/** Whether an answer to this request or intro is in the queue. */
export const useAnswerUnsent = (id: string) =>
  useQueue(({ waiting }) => waiting.some(({ record }) => record === id));

/** New requests, asks and intros that are still in the queue. */
export const useUnsentItems = () => [
  ...requestSending.usePending(),
  ...introWrites.ask.usePending(),
  ...introWrites.make.usePending(),
];
