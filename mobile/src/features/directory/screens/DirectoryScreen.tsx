import { Button } from '@shared/kit/Button';
import { ListScreen } from '@shared/kit/ListScreen';
import { Notice } from '@shared/kit/Notice';
import { NothingHere } from '@shared/kit/States';

import { DirectoryFilters } from '../components/DirectoryFilters';
import { DirectoryRow } from '../components/DirectoryRow';
import { useDirectory } from '../hooks/useDirectory';
import { useNarrowing } from '../hooks/useNarrowing';
import { WORDS } from '../wording';

export function DirectoryScreen() {
  const controls = useNarrowing();
  const { narrowing } = controls;
  const { list, savedOnly } = useDirectory(narrowing);

  return (
    <ListScreen
      title={WORDS.title}
      list={list}
      header={
        <>
          <DirectoryFilters controls={controls} />
          {savedOnly && <Notice message={WORDS.savedOnly} />}
        </>
      }
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <DirectoryRow
          member={item}
          narrowing={narrowing}
          opensSection={list.items?.[index - 1]?.section !== item.section}
        />
      )}
      empty={
        <NothingHere icon="search" message={narrowing.q ? WORDS.noMatch : WORDS.noneAvailable}>
          <Button kind="secondary" label={WORDS.showEveryone} onPress={controls.clear} />
        </NothingHere>
      }
    />
  );
}
