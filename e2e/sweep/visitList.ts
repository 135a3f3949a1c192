import { readdirSync } from 'node:fs';

import { ROUTES } from '../../mobile/src/navigation/routeList';

/**
 * Each file in `visits/` exports `visits`: by route name, or `Route: state` for more of one route,
 * `{ as?, params?, act? }`. `as` names someone in the world (null is signed out), `params(world)`
 * gives the route's parameters, and `act(page, world)` opens a sheet or fills a form.
 */
const folder = new URL('visits/', import.meta.url);
const files = await Promise.all(
  readdirSync(folder).map(file => import(new URL(file, folder).href)),
);
const described = Object.assign({}, ...files.map(({ visits }) => visits));

const WHO = { signedOut: null, onboarding: 'newcomer', suspended: 'suspended', member: 'me' };

function addressOf(path, params = {}) {
  const query = new URLSearchParams(params);
  const filled = path.replace(/\/:(\w+)(\??)/g, (_, name, optional) => {
    if (!params[name] && !optional) throw new Error(`/${path} needs a visit that gives "${name}".`);
    query.delete(name);
    return params[name] ? `/${params[name]}` : '';
  });
  return `/${filled}${query.size ? `?${query}` : ''}`;
}

/** Every route in the app's own list, described or not, and every further state described. */
export const VISITS = [...new Set([...Object.keys(ROUTES), ...Object.keys(described)])].map(
  name => {
    const { path, title, sheet, stages = ['member'] } = ROUTES[name.split(':')[0]];
    const { as = WHO[stages[0]], params, act } = described[name] ?? {};
    return { name, title, sheet, as, act, address: world => addressOf(path, params?.(world)) };
  },
);
