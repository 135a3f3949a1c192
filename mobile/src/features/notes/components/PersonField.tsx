import { type MemberFace, memberFace } from '@intro-network/contracts/members';

import { useSearch } from '@shared/forms/useSearch';
import { Button } from '@shared/kit/Button';
import { FieldFrame } from '@shared/kit/Field';
import { Row, RowGroup, Stack } from '@shared/kit/Layout';
import { SearchField } from '@shared/kit/SearchField';
import { Words } from '@shared/kit/Words';
import { MemberLink, MemberRow } from '@shared/members/MemberHeader';

import { usePeopleNamed } from '../hooks/usePeopleNamed';
import { WORDS } from '../wording';

interface Props {
  person: MemberFace | null;
  onChange: (person: MemberFace | null) => void;
}

function PersonSearch({ onChange }: Pick<Props, 'onChange'>) {
  const { q, field } = useSearch();
  const { people, noneFound } = usePeopleNamed(q);
  return (
    <Stack gap="sm">
      <SearchField label={WORDS.person} hint={WORDS.personHint} {...field} />
      {people.length > 0 && (
        <RowGroup>
          {people.map(person => (
            <MemberRow
              key={person.id}
              member={person}
              onPress={() => onChange(memberFace.parse(person))}
            />
          ))}
        </RowGroup>
      )}
      {noneFound && (
        <Words role="status" variant="label" tone="quiet">
          {WORDS.noSuchPerson}
        </Words>
      )}
    </Stack>
  );
}

export function PersonField({ person, onChange }: Props) {
  if (!person) return <PersonSearch onChange={onChange} />;
  return (
    <FieldFrame label={WORDS.person}>
      <Row overflow="stack">
        <Stack grow>
          <MemberLink member={person} />
        </Stack>
        <Button
          kind="plain"
          compact
          label={WORDS.removePerson}
          name={WORDS.removeNamed(person.name)}
          onPress={() => onChange(null)}
        />
      </Row>
    </FieldFrame>
  );
}
