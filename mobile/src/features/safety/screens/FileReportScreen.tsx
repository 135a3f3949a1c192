import { recordId } from '@intro-network/contracts/common';
import { SIGNAL_KINDS, SIGNAL_LABELS, signalKind } from '@intro-network/contracts/signals';
import { useState } from 'react';

import type { ScreenProps } from '@core/routes';
import { Choices } from '@shared/kit/Choices';
import { Screen } from '@shared/kit/Screen';
import { NothingHere } from '@shared/kit/States';
import { SignalList } from '@shared/signals/SignalList';

import { ReasonForm } from '../components/ReasonForm';
import { useSubject } from '../hooks/useSubject';
import { WORDS } from '../wording';

export function FileReportScreen({ route: { params } }: ScreenProps<'Report'>) {
  const subject = useSubject(params?.memberId);
  const messageId = recordId.safeParse(params?.messageId).data;
  const [kind, setKind] = useState(signalKind.safeParse(params?.signal).data);

  if (messageId) {
    return (
      <Screen title={WORDS.reportMessageTitle} lead={WORDS.reportMessageLead}>
        <ReasonForm target={{ about: 'message', messageId }} subject={subject} />
      </Screen>
    );
  }
  if (!subject) {
    return (
      <Screen title={WORDS.report}>
        <NothingHere icon="flag-outline" message={WORDS.nothingToReport} />
      </Screen>
    );
  }

  const { id: memberId, name, signals = {} } = subject;
  const options = [
    { value: undefined, label: WORDS.aboutMember },
    ...SIGNAL_KINDS.filter(each => each === kind || signals[each]).map(value => ({
      value,
      label: SIGNAL_LABELS[value],
    })),
  ];
  return (
    <Screen title={WORDS.reportTitle(name)} lead={WORDS.reportLead}>
      {options.length > 1 && (
        <Choices label={WORDS.about} options={options} value={kind} onChange={setKind} />
      )}
      {kind && <SignalList signals={{ [kind]: signals[kind] }} ageless />}
      <ReasonForm
        target={kind ? { about: 'signal', memberId, kind } : { about: 'member', memberId }}
        subject={subject}
      />
    </Screen>
  );
}
