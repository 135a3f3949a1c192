import { curationApi } from '@intro-network/contracts/curation';

import { call } from '../core/api';
import { nameOf } from '../core/wording';
import { AskFirst } from '../kit/AskFirst';
import { WriteButton } from '../kit/WriteButton';

export function Suspension({
  member,
}: {
  member: { id: string; name: string; suspended: boolean };
}) {
  const [name, params] = [nameOf(member), { id: member.id }];
  return member.suspended ? (
    <WriteButton
      label="Lift suspension"
      write={() => call(curationApi.reinstate, { params })}
      done={`${name} is no longer suspended.`}
    />
  ) : (
    <AskFirst
      label="Suspend"
      question={`Suspend ${name}?`}
      write={() => call(curationApi.suspend, { params })}
      done={`Suspended ${name}.`}>
      <p>They leave every list and cannot use the network until a curator lifts the suspension.</p>
    </AskFirst>
  );
}
