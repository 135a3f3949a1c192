export const LIVE_NAMESPACE = '/live';

/** What changed. The event's `id` names the record, and the app fetches it. */
export type LiveTopic =
  | 'me'
  | 'member'
  | 'connection'
  | 'request'
  | 'intro'
  | 'conversation'
  | 'feed'
  | 'mute'
  | 'note'
  | 'invite'
  | 'event'
  | 'room';

export const NOTICE_KINDS = ['request', 'introAsk', 'intro', 'connection', 'message'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export interface LiveChange {
  topic: LiveTopic;
  /** For `me`, `member` and `connection`, a member's id. */
  id: string;
  /** Set when the change deserves a notification. `memberId` is who it comes from. */
  notice?: { kind: NoticeKind; memberId: string };
}

export interface LiveEvents {
  changed: (change: LiveChange) => void;
}
