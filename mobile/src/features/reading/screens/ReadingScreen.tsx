import { useReadingChoices } from '@core/storage/readingChoices';
import { Button } from '@shared/kit/Button';
import { Choices } from '@shared/kit/Choices';
import { RowGroup, Section } from '@shared/kit/Layout';
import { SwitchRow } from '@shared/kit/Rows';
import { Screen } from '@shared/kit/Screen';
import { SignalList } from '@shared/signals/SignalList';
import {
  type ReadingChoices,
  SCHEMES,
  SPACINGS,
  TEXT_SIZES,
  TYPEFACES,
  USUAL_READING,
} from '@theme/reading';

import { WORDS } from '../wording';

const SAMPLE = {
  needNow: { text: WORDS.sampleText, audience: 'members', updatedAt: '', confirmedAt: null },
} as const;

const labelled = <Value extends string>(values: readonly Value[], labels: Record<Value, string>) =>
  values.map(value => ({ value, label: labels[value] }));

const SIZES = TEXT_SIZES.map(value => ({ value, label: `${value * 100}%` }));
const choose = (choices: Partial<ReadingChoices>) => void useReadingChoices.setState(choices);

export function ReadingScreen() {
  const chosen = useReadingChoices();
  return (
    <Screen title={WORDS.title} lead={WORDS.lead}>
      <Section title={WORDS.sample}>
        <SignalList signals={SAMPLE} ageless />
      </Section>
      <Choices
        label={WORDS.size}
        hint={WORDS.sizeHint}
        options={SIZES}
        value={chosen.size}
        onChange={size => choose({ size })}
      />
      <Choices
        label={WORDS.typeface}
        options={labelled(TYPEFACES, WORDS.typefaces)}
        value={chosen.typeface}
        onChange={typeface => choose({ typeface })}
      />
      <Choices
        label={WORDS.spacing}
        options={labelled(SPACINGS, WORDS.spacings)}
        value={chosen.spacing}
        onChange={spacing => choose({ spacing })}
      />
      <Choices
        label={WORDS.scheme}
        options={labelled(SCHEMES, WORDS.schemes)}
        value={chosen.scheme}
        onChange={scheme => choose({ scheme })}
      />
      <RowGroup>
        <SwitchRow
          label={WORDS.bolder}
          on={chosen.bolder}
          onChange={bolder => choose({ bolder })}
        />
        <SwitchRow
          label={WORDS.highContrast}
          on={chosen.highContrast}
          onChange={highContrast => choose({ highContrast })}
        />
      </RowGroup>
      <Button kind="secondary" label={WORDS.reset} onPress={() => choose(USUAL_READING)} />
    </Screen>
  );
}
