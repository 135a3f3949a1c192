import type { SignalKind } from '@intro-network/contracts/signals';

import { Button } from '@shared/kit/Button';
import { Chip } from '@shared/kit/Choices';
import { Row, Stack } from '@shared/kit/Layout';
import { Words } from '@shared/kit/Words';

import { KINDS_BY_URGENCY } from '../services/rows';
import { WORDS } from '../wording';
import { useStyles } from './Feed.styles';

const FILTERS = [undefined, ...KINDS_BY_URGENCY].map(value => ({
  value,
  label: WORDS.filters[value ?? 'all'],
}));

interface Props {
  kind?: SignalKind;
  onFilter: (kind?: SignalKind) => void;
  /** Given when the caught-up line is some way down. */
  onJump?: () => Promise<void>;
}

export function FeedHeading({ kind, onFilter, onJump }: Props) {
  const styles = useStyles();
  return (
    <Stack inset style={styles.heading}>
      <Stack gap="none">
        <Words variant="heading">{WORDS.updates}</Words>
        <Words variant="label" tone="quiet">
          {WORDS.howItWorks}
        </Words>
      </Stack>
      <Row gap="xs" role="radiogroup" aria-label={WORDS.filter}>
        {FILTERS.map(({ value, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            chosen={value === kind}
            onPress={() => onFilter(value)}
          />
        ))}
      </Row>
      {onJump && (
        <Stack style={styles.jump}>
          <Button
            kind="plain"
            compact
            icon="arrow-down"
            label={WORDS.jumpToLine}
            onPress={onJump}
          />
        </Stack>
      )}
    </Stack>
  );
}
