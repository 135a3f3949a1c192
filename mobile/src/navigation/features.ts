import type { ComponentType } from 'react';

import type { Feature } from '@core/routes';
import { accountFeature } from '@features/account/feature';
import { availabilityFeature } from '@features/availability/feature';
import { directoryFeature } from '@features/directory/feature';
import { eventsFeature } from '@features/events/feature';
import { homeFeature } from '@features/home/feature';
import { introsFeature } from '@features/intros/feature';
import { invitesFeature } from '@features/invites/feature';
import { messagesFeature } from '@features/messages/feature';
import { notesFeature } from '@features/notes/feature';
import { noticesFeature } from '@features/notices/feature';
import { premiumFeature } from '@features/premium/feature';
import { readingFeature } from '@features/reading/feature';
import { safetyFeature } from '@features/safety/feature';
import { settingsFeature } from '@features/settings/feature';
import { signalsFeature } from '@features/signals/feature';

export const FEATURES: (Omit<Feature, 'screens'> & { screens: Record<string, unknown> })[] = [
  accountFeature,
  availabilityFeature,
  directoryFeature,
  eventsFeature,
  homeFeature,
  introsFeature,
  invitesFeature,
  messagesFeature,
  notesFeature,
  noticesFeature,
  premiumFeature,
  readingFeature,
  safetyFeature,
  settingsFeature,
  signalsFeature,
];

export function featureOf(route: string) {
  const feature = FEATURES.find(({ screens }) => route in screens);
  if (!feature) throw new Error(`No feature has the route ${route}.`);
  return feature;
}

export const screenOf = (route: string) => featureOf(route).screens[route] as ComponentType;
