import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
  type RouteProp,
  StackActions,
} from '@react-navigation/native';
import type { ComponentType } from 'react';

export type TabName = 'Home' | 'Directory' | 'Intros' | 'Messages' | 'Events';

/** Every route and its parameters. Each feature adds its own in its `routes.ts`. */
export interface AppRoutes {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
}

export type RouteParams = { [Name in keyof AppRoutes]: AppRoutes[Name] };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}

export interface ScreenProps<Name extends keyof AppRoutes> {
  route: RouteProp<RouteParams, Name>;
}

export type Stage = 'signedOut' | 'onboarding' | 'suspended' | 'member';

export interface RouteInfo {
  /** Its address on the web and in links. Parameters that it does not name go in the query. */
  path: string;
  /** Names the browser's tab. */
  title: string;
  /** When it can be opened. Members only, unless given. */
  stages?: readonly Stage[];
  /** It draws a `Sheet` over the screen beneath. */
  sheet?: true;
}

export type RouteTable = Partial<Record<Exclude<keyof AppRoutes, 'Tabs'> | TabName, RouteInfo>>;

/** What a feature hands to the navigator. */
export interface Feature<Routes extends RouteTable = RouteTable> {
  screens: {
    [Name in keyof Routes]: ComponentType<
      Name extends keyof AppRoutes ? ScreenProps<Name> : object
    >;
  };
  /** Whether its tab has something new. */
  useDot?: () => boolean;
  /** Mounted for as long as a member is signed in, whichever screen is in front. */
  Background?: ComponentType;
}

/** For navigating from outside a screen. */
export const navigator = createNavigationContainerRef<RouteParams>();

export const openTab = (screen: TabName) => navigator.navigate('Tabs', { screen }, { pop: true });

/** Leaves this screen. One that was opened by a link leads to the first screen. */
export function leaveScreen() {
  const [first] = navigator.getRootState()?.routeNames ?? [];
  if (navigator.canGoBack()) navigator.goBack();
  else if (first) navigator.dispatch(StackActions.replace(first));
}
