import { curationApi, type MemberStanding } from '@intro-network/contracts/curation';

import { call } from '../core/api';
import { nameOf } from '../core/wording';
import { AskFirst } from '../kit/AskFirst';

export function CuratorRole({ member }: { member: MemberStanding }) {
  const [name, params] = [nameOf(member), { id: member.id }];
  return member.isCurator ? (
    <AskFirst
      label="Remove curator"
      question={`Remove ${name} as a curator?`}
      write={() => call(curationApi.removeCurator, { params })}
      done={`${name} is no longer a curator.`}>
      <p>They stay a member, and lose this admin at once.</p>
    </AskFirst>
  ) : (
    <AskFirst
      label="Make curator"
      question={`Make ${name} a curator?`}
      write={() => call(curationApi.addCurator, { params })}
      done={`${name} is now a curator.`}>
      <p>
        They can then do everything that you can, removing you included. Anyone can take any name,
        so check with them that this is their account.
      </p>
    </AskFirst>
  );
}
