import './Frame.css';

import type { OwnProfile } from '@intro-network/contracts/members';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'wouter';

import { signOut } from './access/signOut';
import { Confirmation } from './kit/Confirmation';

const SECTIONS = [
  ['/events', 'Events'],
  ['/reports', 'Reports'],
  ['/members', 'Members'],
  ['/log', 'Log'],
] as const;

export function Frame({ me, children }: { me?: OwnProfile; children: ReactNode }) {
  const [location] = useLocation();
  return (
    <>
      <header className="masthead">
        <strong>
          Intro Network <span className="quiet">admin</span>
        </strong>
        {me?.isCurator && (
          <nav aria-label="Sections" className="tabs">
            {SECTIONS.map(([path, label]) => (
              <Link key={path} href={path} aria-current={location.startsWith(path) && 'page'}>
                {label}
              </Link>
            ))}
          </nav>
        )}
        {me && (
          <div className="row">
            <span className="quiet">{me.name || me.email}</span>
            <button onClick={() => void signOut()}>Sign out</button>
          </div>
        )}
      </header>
      <main>
        {children}
        <Confirmation />
      </main>
    </>
  );
}
