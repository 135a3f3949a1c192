import { directoryApi } from '@intro-network/contracts/directory';

import type { Platform } from '../../platform/platform';
import type { Reading } from '../../platform/work';
import { listConnections } from './connections';
import { listDirectory } from './listing';
import { readMemberProfile } from './profile';
import { NO_SAMPLE, takeSample } from './sample';

export function mountDirectory({ serve, app, read, addChore }: Platform) {
  let sample = NO_SAMPLE;
  async function resample(reading: Reading) {
    sample = await takeSample(reading);
  }
  app.addHook('onReady', () => resample(read()));
  addChore(resample);

  serve(directoryApi.list, (reading, { query }) => listDirectory(reading, query, sample));
  serve(directoryApi.profile, (reading, { params }) => readMemberProfile(reading, params.id));
  serve(directoryApi.connections, (reading, { query }) => listConnections(reading, query));
}
