import { useUnsentCount } from '@core/queue/store';
import { endSession } from '@core/session/signingIn';
import { confirm } from '@shared/kit/confirm';

import { WORDS } from '../wording';

/** Asks first, and says so when unsent writes would be lost. */
export function useSignOut() {
  const unsent = useUnsentCount();
  const warning =
    unsent > 0
      ? { message: WORDS.unsent(unsent), action: WORDS.signOutAnyway, danger: true }
      : { message: WORDS.signOutNote, action: WORDS.signOut };

  return () =>
    void confirm({ title: WORDS.signOutTitle, ...warning }).then(yes => yes && endSession());
}
