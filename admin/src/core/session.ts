import { createStore } from './store';

const KEY = 'admin-token';

/** Empty when signed out. It lasts only as long as the tab, since staff share computers. */
export const token = createStore(sessionStorage.getItem(KEY) ?? '');

token.subscribe(() => sessionStorage.setItem(KEY, token.get()));
