import { introsApi } from '@intro-network/contracts/intros';
import { requestsApi } from '@intro-network/contracts/requests';

import type { Platform } from '../platform/platform';
import { readAllowance } from './allowance';
import { acceptIntro, endIntro } from './answering';
import { askForIntro } from './asking';
import { closeForMember, closeForPair } from './closing';
import { fulfilAsk, makeIntro } from './proposing';
import { answerRequest, sendRequest } from './requests';
import { listSection } from './sections';
import { readIntro, readRequest } from './views';

export function mountIntroductions({ serve, on }: Platform) {
  serve(requestsApi.send, (work, { body }) => sendRequest(work, body));
  serve(requestsApi.allowance, (reading, { query }) => readAllowance(reading, query.toId));
  serve(requestsApi.read, (reading, { params }) => readRequest(reading, params.id));
  for (const move of ['accept', 'decline', 'withdraw'] as const) {
    serve(requestsApi[move], (work, { params }) => answerRequest(work, params.id, move));
  }

  serve(introsApi.list, (reading, { query }) => listSection(reading, query));
  serve(introsApi.read, (reading, { params }) => readIntro(reading, params.id));
  serve(introsApi.make, (work, { body }) => makeIntro(work, body));
  serve(introsApi.ask, (work, { body }) => askForIntro(work, body));
  serve(introsApi.propose, (work, { params, body }) => fulfilAsk(work, params.id, body.reason));
  serve(introsApi.accept, (work, { params }) => acceptIntro(work, params.id));
  serve(introsApi.decline, (work, { params }) => endIntro(work, params.id, 'decline'));
  serve(introsApi.withdraw, (work, { params }) => endIntro(work, params.id, 'withdraw'));

  on('pairParted', closeForPair);
  on('memberSuspended', closeForMember);
  on('memberLeaving', closeForMember);
}
