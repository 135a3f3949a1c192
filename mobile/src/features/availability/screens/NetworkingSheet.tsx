import { useState } from 'react';

import { useLeave } from '@core/useLeave';
import { Button } from '@shared/kit/Button';
import { Choices } from '@shared/kit/Choices';
import { DateTimeField } from '@shared/kit/DateTimeField';
import { Sheet } from '@shared/kit/Sheet';
import { showDone } from '@shared/kit/toasts';
import { Words } from '@shared/kit/Words';
import { useFromClock } from '@shared/time/useFromClock';

import { endInWords, endOf, eveningEnd, latestEnd, type Period, PERIODS } from '../endTimes';
import { setAvailableUntil } from '../services/availability';
import { WORDS } from '../wording';

export function NetworkingSheet() {
  const leave = useLeave();
  const [period, setPeriod] = useState<Period>('hour');
  const [customTime, setCustomTime] = useState('');
  const [refused, setRefused] = useState<{ period: Period; fault: string }>();
  const noEvening = useFromClock(now => eveningEnd(now).fault ?? '');
  const latest = useFromClock(now => endInWords(latestEnd(now), now));

  async function turnOn() {
    const now = Date.now();
    const { at, fault } = endOf(period, customTime, now);
    if (!at) return setRefused({ period, fault });
    await setAvailableUntil(at);
    leave();
    showDone(WORDS.turnedOn(endInWords(at, now)));
  }

  const error = refused?.period === period ? refused.fault : undefined;
  return (
    <Sheet title={WORDS.title}>
      <Words tone="quiet">{WORDS.lead}</Words>
      <Choices
        label={WORDS.howLong}
        hint={noEvening || undefined}
        error={period === 'custom' ? undefined : error}
        options={PERIODS.map(value => ({
          value,
          label: WORDS.choices[value],
          disabled: value === 'evening' && noEvening !== '',
        }))}
        value={period}
        onChange={setPeriod}
      />
      {period === 'custom' && (
        <DateTimeField
          timeOnly
          label={WORDS.endsAt}
          hint={WORDS.latest(latest)}
          error={error}
          value={customTime}
          onChange={time => {
            setCustomTime(time);
            setRefused(undefined);
          }}
        />
      )}
      <Button label={WORDS.turnOn} onPress={turnOn} />
    </Sheet>
  );
}
