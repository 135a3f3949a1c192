import { deviceStore } from '../storage/keptStore';
import { tokenVault } from '../storage/tokenVault';

interface Session {
  token: string | null;
  /** What revokes the token, once the token itself has left this device. */
  sessionId: string | null;
  /** Whose cache and queue are on this device. It outlasts an expired token. */
  memberId: string | null;
}

export const useSession = deviceStore<Session>(
  'session',
  { token: null, sessionId: null, memberId: null },
  tokenVault,
);

/** The server no longer accepts this token. Unsent writes wait for the same member's return. */
export function expireToken(token: string | null) {
  if (token && token === useSession.getState().token) useSession.setState({ token: null });
}
