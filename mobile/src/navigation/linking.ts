import type { LinkingOptions } from '@react-navigation/native';
import { mapValues, omit, pick } from 'es-toolkit';
import { createURL } from 'expo-linking';

import { SERVER_ORIGIN } from '@config/server';
import type { RouteParams } from '@core/routes';

import { ROUTES, TAB_NAMES } from './routeList';

const paths = mapValues(ROUTES, ({ path }) => path);

export const LINKING: LinkingOptions<RouteParams> = {
  prefixes: [createURL('/'), SERVER_ORIGIN],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pick(paths, TAB_NAMES) }, ...omit(paths, TAB_NAMES) },
  },
};
