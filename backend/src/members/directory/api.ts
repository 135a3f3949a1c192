import { directoryApi } from '@intro-network/contracts/directory';

import type { Platform } from '../../platform/platform';
import { listConnections, listDirectory } from './lists';
import { readMemberProfile } from './profile';

export function mountDirectory({ serve }: Platform) {
  serve(directoryApi.list, (reading, { query }) => listDirectory(reading, query));
  serve(directoryApi.profile, (reading, { params }) => readMemberProfile(reading, params.id));
  serve(directoryApi.connections, (reading, { query }) => listConnections(reading, query));
}
