import type { NoticeKind } from '@intro-network/contracts/live';

/** It names records and carries none of a member's words, so a push service would learn little. */
export interface PushNotice {
  kind: NoticeKind;
  /** The request, intro or conversation; for a new connection, the member. */
  id: string;
  /** Who it comes from. */
  memberId: string;
}

export interface Push {
  /** Starts delivery for the signed-in member. Returns the function that ends it. */
  register: () => () => void;
  /** Hears the notices that arrive while the app is open. Returns the function that stops it. */
  onReceive: (handler: (notice: PushNotice) => void) => () => void;
  /** Goes to the screen that a notice is about. */
  openFromNotification: (notice: PushNotice) => void;
}
