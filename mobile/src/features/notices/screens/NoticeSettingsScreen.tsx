import { NOTICE_KINDS } from '@intro-network/contracts/live';

import { RowGroup } from '@shared/kit/Layout';
import { SwitchRow } from '@shared/kit/Rows';
import { Screen } from '@shared/kit/Screen';
import { Words } from '@shared/kit/Words';

import { useNoticeChoices } from '../stores/noticeChoices';
import { KIND_WORDS, NOTICES } from '../wording';

export function NoticeSettingsScreen() {
  const choices = useNoticeChoices();
  return (
    <Screen title={NOTICES.title} lead={NOTICES.lead}>
      <RowGroup>
        {NOTICE_KINDS.map(kind => (
          <SwitchRow
            key={kind}
            label={KIND_WORDS[kind].label}
            on={choices[kind]}
            onChange={on => useNoticeChoices.setState({ [kind]: on })}
          />
        ))}
      </RowGroup>
      <Words variant="label" tone="quiet">
        {NOTICES.scope}
      </Words>
    </Screen>
  );
}
