import { useState } from 'react';

import { NextNeed } from '../components/NextNeed';
import { ThanksPicker } from '../components/ThanksPicker';

export function NeedMetScreen() {
  const [met, setMet] = useState<string>();
  return met === undefined ? <NextNeed onSaved={setMet} /> : <ThanksPicker met={met} />;
}
