import { SIGNAL_KINDS, SIGNAL_LABELS } from '@intro-network/contracts/signals';
import { useStore } from 'zustand';

import { Chip } from '@shared/kit/Choices';
import { Row, Stack } from '@shared/kit/Layout';
import { SearchField } from '@shared/kit/SearchField';
import { COMMON } from '@shared/wording';

import type { useNarrowing } from '../hooks/useNarrowing';
import { WORDS } from '../wording';

/** The filters share one row, so that the first results stay in sight above the keyboard. */
export function DirectoryFilters({ controls }: { controls: ReturnType<typeof useNarrowing> }) {
  const { narrowing, field, kind: chosen, setKind, setAvailable } = controls;
  const searching = useStore(field.typed, text => text !== '');
  return (
    <Stack>
      <SearchField label={WORDS.search} {...field} />
      <Row role="group" aria-label={WORDS.filters}>
        <Chip
          label={COMMON.availableNow}
          chosen={narrowing.available}
          onPress={() => setAvailable(!narrowing.available)}
        />
        {searching &&
          SIGNAL_KINDS.map(kind => (
            <Chip
              key={kind}
              label={SIGNAL_LABELS[kind]}
              chosen={kind === chosen}
              onPress={() => setKind(kind === chosen ? undefined : kind)}
            />
          ))}
      </Row>
    </Stack>
  );
}
