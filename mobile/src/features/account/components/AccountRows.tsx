import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '@shared/kit/Layout';
import { LinkRow } from '@shared/kit/Rows';

import { useSignOut } from '../hooks/useSignOut';
import { WORDS } from '../wording';

/** What every account can do, suspended or not. */
export function AccountRows() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <LinkRow
        icon="key-outline"
        label={WORDS.changePassword}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <LinkRow
        icon="download-outline"
        label={WORDS.exportData}
        onPress={() => navigation.navigate('ExportData')}
      />
      <LinkRow
        icon="document-text-outline"
        label={WORDS.rules}
        onPress={() => navigation.navigate('Rules')}
      />
      <LinkRow inPlace icon="log-out-outline" label={WORDS.signOut} onPress={useSignOut()} />
      <LinkRow
        icon="trash-outline"
        tone="error"
        label={WORDS.deleteAccount}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}
