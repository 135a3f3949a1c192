import { StackActions, useNavigation } from '@react-navigation/native';

import { leaveScreen, type ScreenProps } from '@core/routes';
import { confirm } from '@shared/kit/confirm';
import { RowGroup } from '@shared/kit/Layout';
import { LinkRow } from '@shared/kit/Rows';
import { Sheet } from '@shared/kit/Sheet';
import { showFailure } from '@shared/kit/toasts';
import { Words } from '@shared/kit/Words';

import { useSubject } from '../hooks/useSubject';
import { returnToTabs } from '../services/leaving';
import { blockSubject, disconnectFrom, type Subject } from '../services/safetyWrites';
import { WORDS } from '../wording';

async function askThenDisconnect(subject: Subject) {
  const title = WORDS.disconnectQuestion(subject.name);
  const message = WORDS.disconnectEffect;
  if (!(await confirm({ title, message, action: WORDS.disconnect, danger: true }))) return;
  leaveScreen();
  await disconnectFrom(subject).catch(showFailure);
}

async function askThenBlock(subject: Subject) {
  const title = WORDS.blockQuestion(subject.name);
  const message = WORDS.blockEffect;
  if (!(await confirm({ title, message, action: WORDS.block, danger: true }))) return;
  returnToTabs();
  await blockSubject(subject).catch(showFailure);
}

export function MemberSafetySheet({ route }: ScreenProps<'MemberSafety'>) {
  const navigation = useNavigation();
  const subject = useSubject(route.params.memberId);

  return (
    <Sheet title={WORDS.sheetTitle}>
      <Words tone="quiet">{subject ? WORDS.sheetLead(subject.name) : WORDS.nothingToReport}</Words>
      {subject && (
        <RowGroup>
          {subject.connected && (
            <LinkRow
              icon="person-remove-outline"
              label={WORDS.disconnect}
              detail={WORDS.disconnectDetail}
              onPress={() => void askThenDisconnect(subject)}
            />
          )}
          <LinkRow
            icon="ban-outline"
            label={WORDS.block}
            detail={WORDS.blockDetail}
            onPress={() => void askThenBlock(subject)}
          />
          <LinkRow
            icon="flag-outline"
            label={WORDS.report}
            detail={WORDS.reportDetail}
            onPress={() =>
              navigation.dispatch(StackActions.replace('Report', { memberId: subject.id }))
            }
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
