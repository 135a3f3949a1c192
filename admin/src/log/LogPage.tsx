import { curationApi, CURATOR_ACTIONS } from '@intro-network/contracts/curation';
import { EVENT_ACTIONS } from '@intro-network/contracts/eventCuration';
import { Link } from 'wouter';

import { usePages } from '../core/queries';
import { momentOf, nameOf } from '../core/wording';
import { Page } from '../kit/Page';
import { PagedList } from '../kit/PagedList';

const WORDS: Record<string, string> = { ...CURATOR_ACTIONS, ...EVENT_ACTIONS };

export function LogPage() {
  const log = usePages(curationApi.log, {});
  return (
    <Page title="Log">
      <div className="card stack">
        <PagedList query={log} empty="Everything that a curator does appears here." compact>
          {({ curator, action, member, recordId, eventTitle, at }) => (
            <>
              <span>
                <strong>{nameOf(curator)}</strong> {WORDS[action] ?? action}
                {member && member.id !== curator?.id && `: ${nameOf(member)}`}
                {eventTitle && (
                  <>
                    : <Link href={`/events/${recordId}`}>{eventTitle}</Link>
                  </>
                )}
              </span>
              <time className="quiet" dateTime={at}>
                {momentOf(at)}
              </time>
            </>
          )}
        </PagedList>
      </div>
    </Page>
  );
}
