import { SIGNAL_KINDS, SIGNAL_LABELS } from '@intro-network/contracts/signals';

import { Chip, Choices } from '@shared/kit/Choices';
import { Row, Stack } from '@shared/kit/Layout';
import { SearchField } from '@shared/kit/SearchField';
import { COMMON } from '@shared/wording';

import type { useNarrowing } from '../hooks/useNarrowing';
import { WORDS } from '../wording';

const PLACES = [
  { value: undefined, label: WORDS.everything },
  ...SIGNAL_KINDS.map(kind => ({ value: kind, label: SIGNAL_LABELS[kind] })),
];

export function DirectoryFilters({ controls }: { controls: ReturnType<typeof useNarrowing> }) {
  const { narrowing, field, kind, setKind, setAvailable } = controls;
  return (
    <Stack>
      <SearchField label={WORDS.search} {...field} />
      <Row>
        <Chip
          label={COMMON.availableNow}
          chosen={narrowing.available}
          onPress={() => setAvailable(!narrowing.available)}
        />
      </Row>
      {field.value !== '' && (
        <Choices label={WORDS.lookIn} options={PLACES} value={kind} onChange={setKind} />
      )}
    </Stack>
  );
}
