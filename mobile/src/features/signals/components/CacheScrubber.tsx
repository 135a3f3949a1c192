import { useEffect } from 'react';

import { useMe } from '@core/session/me';

import { keepCachedSignalsCurrent } from '../services/cacheScrub';

export function CacheScrubber() {
  const { id } = useMe();
  useEffect(() => keepCachedSignalsCurrent(id), [id]);
  return null;
}
