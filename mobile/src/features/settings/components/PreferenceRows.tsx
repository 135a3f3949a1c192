import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '@shared/kit/Layout';
import { LinkRow } from '@shared/kit/Rows';

import { WORDS } from '../wording';

const ROWS = [
  { route: 'Reading', icon: 'text-outline', label: WORDS.reading, detail: WORDS.readingDetail },
  { route: 'NoticeSettings', icon: 'notifications-outline', label: WORDS.notifications },
  { route: 'Muted', icon: 'volume-mute-outline', label: WORDS.muted },
  { route: 'Blocked', icon: 'ban-outline', label: WORDS.blocked },
] as const;

export function PreferenceRows() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {ROWS.map(({ route, ...words }) => (
        <LinkRow key={route} {...words} onPress={() => navigation.navigate(route)} />
      ))}
    </RowGroup>
  );
}
