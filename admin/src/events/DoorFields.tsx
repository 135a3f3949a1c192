import { curationApi } from '@intro-network/contracts/curation';
import type { CuratedEvent } from '@intro-network/contracts/eventCuration';
import { useState } from 'react';

import { usePages } from '../core/queries';
import { nameOf } from '../core/wording';
import { PagedList } from '../kit/PagedList';
import { SearchField } from '../kit/SearchField';

export type Door = Pick<CuratedEvent, 'isHostEvent' | 'hosts'>;
type Hosts = Door['hosts'];

const MATCHES_SHOWN = 5;

function Candidates(props: { q: string; hosts: Hosts; onChange: (hosts: Hosts) => void }) {
  const { q, hosts, onChange } = props;
  const found = usePages(curationApi.members, { q, limit: MATCHES_SHOWN });
  return (
    <PagedList query={found} empty="Nobody matches. Try part of their name." compact>
      {({ id, name, headline, profileComplete, suspended }) => (
        <>
          <span>
            {nameOf({ name })} <span className="quiet">{headline}</span>
          </span>
          {hosts.some(host => host.id === id) ? (
            <span className="quiet">Added</span>
          ) : profileComplete && !suspended ? (
            <button
              type="button"
              aria-label={`Add ${name}`}
              onClick={() => onChange([...hosts, { id, name }])}>
              Add
            </button>
          ) : (
            <span className="quiet">{suspended ? 'Suspended' : 'Profile not finished'}</span>
          )}
        </>
      )}
    </PagedList>
  );
}

function HostPicker({ hosts, onChange }: { hosts: Hosts; onChange: (hosts: Hosts) => void }) {
  const [q, setQ] = useState('');
  return (
    <>
      <h2>Hosts</h2>
      {hosts.length === 0 ? (
        <p className="quiet">None yet. Nobody can be checked in until there is one.</p>
      ) : (
        <ul className="lines">
          {hosts.map(host => (
            <li key={host.id} className="row apart">
              {host.name}
              <button
                type="button"
                aria-label={`Remove ${host.name}`}
                onClick={() => onChange(hosts.filter(other => other !== host))}>
                Remove
              </button>
            </li>
          ))}
        </ul>
      )}
      <SearchField label="Find a host by name" onSearch={setQ} />
      {q && <Candidates q={q} hosts={hosts} onChange={onChange} />}
    </>
  );
}

export function DoorFields({ door, onChange }: { door: Door; onChange: (door: Door) => void }) {
  return (
    <div className="card stack close">
      <label className="tick">
        <input
          type="checkbox"
          checked={door.isHostEvent}
          onChange={({ target }) => onChange({ ...door, isHostEvent: target.checked })}
        />
        <span>
          Host event <span className="quiet">with passes at the door and a room to connect in</span>
        </span>
      </label>
      {door.isHostEvent && (
        <HostPicker hosts={door.hosts} onChange={hosts => onChange({ ...door, hosts })} />
      )}
    </div>
  );
}
