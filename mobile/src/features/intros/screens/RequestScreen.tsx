import type { ScreenProps } from '@core/routes';
import { Screen } from '@shared/kit/Screen';

import { OneRequest } from '../components/OneRequest';
import { COMPOSER } from '../wording';

export const RequestScreen = ({ route }: ScreenProps<'Request'>) => (
  <Screen title={COMPOSER.requestTitle}>
    <OneRequest id={route.params.id} />
  </Screen>
);
