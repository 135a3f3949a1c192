import { type CheckIn, doorApi } from '@intro-network/contracts/events';
import { randomUUID } from 'expo-crypto';

import { refresh } from '@core/api/cache';
import { callApi } from '@core/api/http';
import { hapticTap } from '@core/device/haptics';

/** A try keeps its key until it succeeds, so a lost reply does not turn into "Already checked in". */
const keys = new Map<string, string>();

/** Asks the server, which alone grants the tick. It is never queued. */
export async function checkIn(eventId: string, body: CheckIn) {
  const attempt = JSON.stringify([eventId, body]);
  const idempotencyKey = keys.get(attempt) ?? randomUUID();
  keys.set(attempt, idempotencyKey);

  const input = { params: { id: eventId }, body };
  const { attendee } = await callApi(doorApi.checkIn, input, { idempotencyKey });
  keys.delete(attempt);
  hapticTap();
  void refresh(['room']);
  return attendee;
}
