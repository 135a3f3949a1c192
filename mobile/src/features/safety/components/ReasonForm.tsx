import { TEXT_LIMITS } from '@intro-network/contracts/limits';
import { type NewReport, reportReason } from '@intro-network/contracts/safety';
import { useState } from 'react';

import { useLeave } from '@core/useLeave';
import { FormProblem, FormText } from '@shared/forms/FormParts';
import { useKeptForm } from '@shared/forms/useKeptForm';
import { Button } from '@shared/kit/Button';
import { RowGroup, Stack } from '@shared/kit/Layout';
import { SwitchRow } from '@shared/kit/Rows';

import { returnToTabs } from '../services/leaving';
import { sendReport, type Subject } from '../services/safetyWrites';
import { WORDS } from '../wording';

type WithoutReason<Report> = Report extends unknown ? Omit<Report, 'reason'> : never;

interface Props {
  target: WithoutReason<NewReport>;
  /** Who can be blocked along with the report. */
  subject: Subject | undefined;
}

export function ReasonForm({ target, subject }: Props) {
  const [alsoBlock, setAlsoBlock] = useState(false);
  const leave = useLeave(alsoBlock ? returnToTabs : undefined);
  const form = useKeptForm({
    schema: reportReason,
    initial: { reason: '' },
    draftKey: `report:${target.about === 'message' ? target.messageId : target.memberId}`,
  });
  const send = form.submit(async ({ reason }) => {
    await sendReport({ ...target, reason }, alsoBlock ? subject : undefined);
    leave();
  });

  return (
    <Stack gap="lg">
      <FormText
        form={form}
        name="reason"
        label={WORDS.reason}
        shape="paragraph"
        limit={TEXT_LIMITS.reportReason}
      />
      {subject && (
        <RowGroup>
          <SwitchRow label={WORDS.alsoBlock(subject.name)} on={alsoBlock} onChange={setAlsoBlock} />
        </RowGroup>
      )}
      <FormProblem form={form} />
      <Button label={WORDS.sendReport} onPress={send} />
    </Stack>
  );
}
