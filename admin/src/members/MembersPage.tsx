import { curationApi } from '@intro-network/contracts/curation';
import { useState } from 'react';

import { usePages } from '../core/queries';
import { dayOf, nameOf } from '../core/wording';
import { Page } from '../kit/Page';
import { PagedList } from '../kit/PagedList';
import { SearchField } from '../kit/SearchField';
import { useView, Views } from '../kit/Views';
import { CuratorRole } from './CuratorRole';
import { Premium } from './Premium';
import { Suspension } from './Suspension';

const VIEWS = [
  { name: 'all', label: 'Everyone' },
  { name: 'curators', label: 'Curators' },
  { name: 'premium', label: 'Premium' },
  { name: 'suspended', label: 'Suspended' },
] as const;

export function MembersPage() {
  const view = useView<(typeof VIEWS)[number]>(VIEWS).name;
  const [q, setQ] = useState('');
  const members = usePages(curationApi.members, { q, only: view === 'all' ? undefined : view });

  return (
    <Page title="Members">
      <Views views={VIEWS} />
      <SearchField label="Search by name or headline" onSearch={setQ} />
      <PagedList query={members} empty="Nobody matches. Try another view or search.">
        {member => (
          <>
            <div className="row">
              <h2>{nameOf(member)}</h2>
              {member.isCurator && <span className="badge">Curator</span>}
              {member.premiumUntil && (
                <span className="badge premium">Premium until {dayOf(member.premiumUntil)}</span>
              )}
              {member.suspended && <span className="badge error">Suspended</span>}
            </div>
            <p className="quiet">
              {member.profileComplete ? member.headline : 'Profile not finished'} · Joined{' '}
              {dayOf(member.joinedAt)}
            </p>
            <div className="row">
              <Premium member={member} />
              {!member.suspended && <CuratorRole member={member} />}
              {!member.isCurator && <Suspension member={member} />}
            </div>
          </>
        )}
      </PagedList>
    </Page>
  );
}
