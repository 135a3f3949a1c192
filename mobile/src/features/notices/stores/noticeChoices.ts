import type { NoticeKind } from '@intro-network/contracts/live';

import { deviceStore } from '@core/storage/keptStore';

/** Which kinds this device shows. */
export const useNoticeChoices = deviceStore<Record<NoticeKind, boolean>>('notices', {
  request: true,
  introAsk: true,
  intro: true,
  connection: true,
  message: true,
});
