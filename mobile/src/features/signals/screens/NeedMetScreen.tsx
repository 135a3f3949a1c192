import { leaveScreen } from '@core/routes';

import { NextNeed } from '../components/NextNeed';

export function NeedMetScreen() {
  return <NextNeed onSaved={leaveScreen} />;
}
