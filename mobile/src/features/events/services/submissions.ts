import type { EventDetails } from '@intro-network/contracts/eventDetails';
import { eventsApi } from '@intro-network/contracts/events';

import { queuedWrite } from '@core/queue/queuedWrite';

import { SUBMIT } from '../wording';

export const submissionWrite = queuedWrite(eventsApi.submit, { refresh: ['event'] });

export function submitEvent(body: EventDetails) {
  const text = [body.title, body.venue, body.url, body.description].filter(Boolean).join('\n');
  return submissionWrite.submit({ body }, { label: SUBMIT.label(body.title), text });
}
