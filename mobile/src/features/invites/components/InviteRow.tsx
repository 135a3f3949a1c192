import { useNavigation } from '@react-navigation/native';

import { LinkRow } from '@shared/kit/Rows';

import { WORDS } from '../wording';

export function InviteRow() {
  const navigation = useNavigation();
  return (
    <LinkRow
      inPlace
      icon="person-add-outline"
      label={WORDS.row}
      onPress={() => navigation.navigate('Invite')}
    />
  );
}
