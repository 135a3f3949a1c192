import { curationApi } from '@intro-network/contracts/curation';
import { safetyApi } from '@intro-network/contracts/safety';

import type { Platform } from '../platform/platform';
import { unblock } from '../relations/application';
import { blockMember, endConnection, listBlocked } from './blocking';
import { fileReport, forgetExcerptsOf } from './reporting';
import { listReports, settleReport } from './review';

export function mountSafety({ serve, on }: Platform) {
  serve(safetyApi.disconnect, (work, { params }) => endConnection(work, params.memberId));
  serve(safetyApi.block, (work, { params }) => blockMember(work, params.memberId));
  serve(safetyApi.unblock, async (work, { params }) => {
    await unblock(work, params.memberId);
    return {};
  });
  serve(safetyApi.blocked, (reading, { query }) => listBlocked(reading, query));
  serve(safetyApi.report, (work, { body }) => fileReport(work, body));

  serve(curationApi.reports, (reading, { query }) => listReports(reading, query));
  serve(curationApi.settleReport, (work, { params, body }) =>
    settleReport(work, params.id, body.status),
  );

  on('memberLeaving', forgetExcerptsOf);
}
