import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { choosePortrait } from '@core/device/portrait';

import { Button } from '../kit/Button';
import { Row, Stack } from '../kit/Layout';
import { Notice } from '../kit/Notice';
import { Words } from '../kit/Words';
import { Face } from './Face';
import { PHOTO_WORDS as WORDS, removePhoto, savePhoto, useOwnPhotoUrl } from './ownPhoto';

/** Chooses or removes my photo, and saves it at once. Its initials follow the name in the form above. */
export function PhotoField() {
  const name = useWatch<{ name: string }, 'name'>({ name: 'name' });
  const photoUrl = useOwnPhotoUrl();
  const [failure, setFailure] = useState<'denied' | 'unreadable'>();

  async function choose() {
    setFailure(undefined);
    const choice = await choosePortrait();
    if (!choice) return;
    if ('jpeg' in choice) savePhoto(choice.jpeg);
    else setFailure(choice.failed);
  }

  return (
    <Stack role="group" aria-label={WORDS.label}>
      <Row overflow="stack" gap="lg">
        <Face member={{ name, photoUrl }} size="large" />
        <Stack gap="xs" grow>
          <Button
            kind="secondary"
            compact
            icon="image-outline"
            label={photoUrl ? WORDS.change : WORDS.add}
            onPress={choose}
          />
          {photoUrl ? (
            <Button kind="plain" compact label={WORDS.remove} onPress={removePhoto} />
          ) : (
            <Words variant="label" tone="quiet">
              {WORDS.optional}
            </Words>
          )}
        </Stack>
      </Row>
      {failure && (
        <Notice tone="error" message={WORDS[failure]}>
          {failure === 'denied' && (
            <Button kind="secondary" compact label={WORDS.openSettings} onPress={openSettings} />
          )}
        </Notice>
      )}
    </Stack>
  );
}
