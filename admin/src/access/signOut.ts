import { accountsApi } from '@intro-network/contracts/accounts';
import { noop } from 'es-toolkit';

import { call } from '../core/api';
import { token } from '../core/session';

/** This tab forgets the token even when the server cannot be told. */
export async function signOut() {
  await call(accountsApi.signOut, {}).catch(noop);
  token.set('');
}
