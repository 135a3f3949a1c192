import EventEmitter from 'eventemitter3';

import { onLive } from '../api/live';
import type { Push, PushNotice } from './push';

/** Logs the server's live notices and fires them as local events, while the app is open. */
export function createLocalPush(open: Push['openFromNotification']): Push {
  const received = new EventEmitter<{ notice: [PushNotice] }>();
  return {
    register: () =>
      onLive('changed', ({ id, notice }) => {
        if (!notice) return;
        console.info(`Notification: ${notice.kind}`);
        received.emit('notice', { ...notice, id });
      }),
    onReceive(handler) {
      received.on('notice', handler);
      return () => void received.off('notice', handler);
    },
    openFromNotification: open,
  };
}
