import { useEffect } from 'react';
import { View } from 'react-native';

import { speak } from '@core/device/speak';
import { useOnScreen } from '@core/useOnScreen';
import { Button } from '@shared/kit/Button';

import { WORDS } from '../wording';
import { useStyles } from './Feed.styles';

/** It floats over the list, so that its coming moves nothing. */
export function NewUpdatesButton({
  waiting,
  onPress,
}: {
  waiting: boolean;
  onPress: () => Promise<void>;
}) {
  const styles = useStyles();
  const noticeable = useOnScreen() && waiting;
  useEffect(() => {
    if (noticeable) speak(WORDS.newWaiting);
  }, [noticeable]);

  return (
    <View aria-live="polite" style={[styles.floating, styles.below]}>
      {waiting && (
        <View style={styles.lifted}>
          <Button compact icon="refresh" label={WORDS.showNew} onPress={onPress} />
        </View>
      )}
    </View>
  );
}
