import type { ScreenProps } from '@core/routes';
import { Screen } from '@shared/kit/Screen';

import { OneItem } from '../components/OneItem';
import { CARD, COMPOSER } from '../wording';

export const RequestScreen = ({ route }: ScreenProps<'Request'>) => (
  <Screen title={COMPOSER.requestTitle}>
    <OneItem kind="request" id={route.params.id} />
  </Screen>
);

export const IntroScreen = ({ route }: ScreenProps<'Intro'>) => (
  <Screen title={CARD.introTitle}>
    <OneItem kind="intro" id={route.params.id} />
  </Screen>
);
