import { searchMatcher } from '@intro-network/contracts/search';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useSearch } from '@shared/forms/useSearch';
import { Button } from '@shared/kit/Button';
import { ListScreen } from '@shared/kit/ListScreen';
import { SearchField } from '@shared/kit/SearchField';
import { NothingHere } from '@shared/kit/States';

import { NoteRow } from '../components/NoteRow';
import { useNotes } from '../hooks/useNotes';
import { searchTermsOf } from '../noteView';
import { WORDS } from '../wording';

export function NotesScreen() {
  const navigation = useNavigation();
  const { notes, download } = useNotes();
  const { q: search, terms, field } = useSearch();
  const found = useMemo(() => {
    const matches = searchMatcher(search);
    return search ? notes.filter(note => matches(searchTermsOf(note))) : notes;
  }, [notes, search]);

  const write = () => navigation.navigate('NoteEditor');
  const any = notes.length > 0;
  return (
    <ListScreen
      title={WORDS.title}
      lead={WORDS.private}
      actions={<Button compact icon="add" label={WORDS.add} onPress={write} />}
      header={any && <SearchField label={WORDS.search} {...field} />}
      list={{
        items: any || download.data ? found : undefined,
        error: download.error,
        refetch: download.refetch,
      }}
      keyExtractor={({ id }) => id}
      extraData={terms}
      renderItem={({ item }) => <NoteRow note={item} terms={terms} />}
      empty={
        any ? (
          <NothingHere icon="search-outline" message={WORDS.noMatch} />
        ) : (
          <NothingHere icon="document-text-outline" message={WORDS.none}>
            <Button kind="secondary" label={WORDS.addFirst} onPress={write} />
          </NothingHere>
        )
      }
    />
  );
}
