import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { leaveScreen, type ScreenProps } from '@core/routes';
import { RowGroup } from '@shared/kit/Layout';
import { LinkRow } from '@shared/kit/Rows';
import { Sheet } from '@shared/kit/Sheet';
import { Words } from '@shared/kit/Words';

import { PartingQuestion } from '../components/PartingQuestion';
import { useSubject } from '../hooks/useSubject';
import { returnToTabs } from '../services/leaving';
import { blockSubject, disconnectFrom } from '../services/safetyWrites';
import { WORDS } from '../wording';

const DISCONNECT = {
  question: WORDS.disconnectQuestion,
  effect: WORDS.disconnectEffect,
  action: WORDS.disconnect,
  send: disconnectFrom,
  leave: leaveScreen,
};
const BLOCK = {
  question: WORDS.blockQuestion,
  effect: WORDS.blockEffect,
  action: WORDS.block,
  send: blockSubject,
  leave: returnToTabs,
};

export function MemberSafetySheet({ route }: ScreenProps<'MemberSafety'>) {
  const navigation = useNavigation();
  const subject = useSubject(route.params.memberId);
  const [chosen, choose] = useState<typeof BLOCK>();

  if (!subject) {
    return (
      <Sheet title={WORDS.sheetTitle}>
        <Words tone="quiet">{WORDS.nothingToReport}</Words>
      </Sheet>
    );
  }
  if (chosen) {
    return (
      <Sheet title={WORDS.sheetTitle}>
        <PartingQuestion
          question={chosen.question(subject.name)}
          effect={chosen.effect}
          action={chosen.action}
          onAgree={() => chosen.send(subject).then(() => navigation.isFocused() && chosen.leave())}
          onCancel={() => choose(undefined)}
        />
      </Sheet>
    );
  }

  const report = StackActions.replace('Report', { memberId: subject.id });
  return (
    <Sheet title={WORDS.sheetTitle}>
      <Words tone="quiet">{WORDS.sheetLead(subject.name)}</Words>
      <RowGroup>
        {subject.connected && (
          <LinkRow
            icon="person-remove-outline"
            label={WORDS.disconnect}
            detail={WORDS.disconnectDetail}
            onPress={() => choose(DISCONNECT)}
          />
        )}
        <LinkRow
          icon="ban-outline"
          label={WORDS.block}
          detail={WORDS.blockDetail}
          onPress={() => choose(BLOCK)}
        />
        <LinkRow
          icon="flag-outline"
          label={WORDS.report}
          detail={WORDS.reportDetail}
          onPress={() => navigation.dispatch(report)}
        />
      </RowGroup>
    </Sheet>
  );
}
