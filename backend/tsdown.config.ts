import { defineConfig } from 'tsdown';

import installed from '../package.json' with { type: 'json' };

// The installed package's dependencies stay outside the bundle; the contracts go in.
const outside = Object.keys(installed.dependencies).map(name => new RegExp(`^${name}(/|$)`));

export default defineConfig({
  entry: 'src/cli.ts',
  sourcemap: true,
  deps: { neverBundle: outside },
});
