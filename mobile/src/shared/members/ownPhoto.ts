import { PHOTO_TYPE, photosApi } from '@intro-network/contracts/photos';

import { queuedWrite } from '@core/queue/queuedWrite';
import { useQueue } from '@core/queue/store';
import { rememberMe, useMe } from '@core/session/me';

export const PHOTO_WORDS = {
  label: 'Your photo',
  add: 'Add a photo',
  change: 'Change photo',
  remove: 'Remove photo',
  optional: 'Optional. Without one, your initials are shown.',
  denied: 'This app may not open your photos. Allow it in Settings, or carry on without one.',
  unreadable: 'That file could not be read as a photo. Choose another.',
  openSettings: 'Open Settings',
};

const DESCRIPTION = { label: PHOTO_WORDS.label, record: 'photo' };

const setting = queuedWrite(photosApi.set, {
  refresh: [],
  onSent: rememberMe,
  merge: (_earlier, later) => later,
});
const removing = queuedWrite(photosApi.remove, { refresh: [], onSent: rememberMe });

export const savePhoto = (image: string) => setting.enqueue({ body: { image } }, DESCRIPTION);
export const removePhoto = () => removing.enqueue({}, DESCRIPTION);

/** My photo's address, as it will be once the queue is sent. */
export function useOwnPhotoUrl(): string | null {
  const { photoUrl } = useMe();
  const last = useQueue(({ waiting }) =>
    waiting.findLast(({ record }) => record === DESCRIPTION.record),
  );
  const upload = setting.usePending().find(({ key }) => key === last?.key);
  if (upload) return `data:${PHOTO_TYPE};base64,${upload.input.body.image}`;
  return last ? null : photoUrl;
}
