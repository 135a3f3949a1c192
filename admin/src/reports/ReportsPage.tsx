import {
  curationApi,
  type ReportForReview,
  type ReportProgress,
} from '@intro-network/contracts/curation';

import { call } from '../core/api';
import { usePages } from '../core/queries';
import { momentOf, nameOf } from '../core/wording';
import { Page } from '../kit/Page';
import { PagedList } from '../kit/PagedList';
import { useView, Views } from '../kit/Views';
import { WriteButton } from '../kit/WriteButton';
import { Suspension } from '../members/Suspension';

const VIEWS = [
  { name: 'open', label: 'Open', empty: 'Nothing to handle. What members report appears here.' },
  { name: 'resolved', label: 'Resolved', empty: 'No report has been resolved.' },
  { name: 'dismissed', label: 'Dismissed', empty: 'No report has been dismissed.' },
] as const;

const ABOUT = { member: 'Profile', signal: 'Signal', message: 'Message' };

function Report({ report }: { report: ReportForReview }) {
  const { id, subject } = report;
  const settle = (status: ReportProgress) => () =>
    call(curationApi.settleReport, { params: { id }, body: { status } });

  return (
    <>
      <div className="row">
        <h2>{nameOf(subject)}</h2>
        <span className="badge">{ABOUT[report.about]}</span>
        {subject?.suspended && <span className="badge error">Suspended</span>}
      </div>
      {report.excerpt && <blockquote className="written">{report.excerpt}</blockquote>}
      <p className="written">Reason given: {report.reason || 'none'}</p>
      <p className="quiet">
        {nameOf(report.reporter)} reported this on {momentOf(report.createdAt)}
      </p>
      <div className="row">
        {report.status === 'open' ? (
          <>
            <WriteButton
              primary
              label="Resolve"
              write={settle('resolved')}
              done="Resolved the report."
            />
            <WriteButton label="Dismiss" write={settle('dismissed')} done="Dismissed the report." />
          </>
        ) : (
          <WriteButton label="Reopen" write={settle('open')} done="Reopened the report." />
        )}
        {subject && <Suspension member={subject} />}
      </div>
    </>
  );
}

export function ReportsPage() {
  const { name: status, empty } = useView<(typeof VIEWS)[number]>(VIEWS);
  const reports = usePages(curationApi.reports, { status });
  return (
    <Page title="Reports">
      <Views views={VIEWS} />
      <PagedList query={reports} empty={empty}>
        {report => <Report report={report} />}
      </PagedList>
    </Page>
  );
}
