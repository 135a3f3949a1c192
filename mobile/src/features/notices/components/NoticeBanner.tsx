import { View } from 'react-native';

import { Icon } from '@shared/kit/Icon';
import { Card, Row } from '@shared/kit/Layout';
import { Tappable } from '@shared/kit/Tappable';
import { Words } from '@shared/kit/Words';
import { useLook } from '@theme/look';

import { useLatestNotice } from '../hooks/useLatestNotice';
import { push } from '../services/push';
import { NOTICES } from '../wording';
import { useStyles } from './NoticeBanner.styles';

/** Floats over the top of any screen. Pressing it opens what it is about. */
export function NoticeBanner() {
  const styles = useStyles();
  const { stacked } = useLook();
  const { shown, dismiss } = useLatestNotice();

  return (
    <View role="status" aria-label={NOTICES.region} style={styles.place}>
      {shown && (
        <Card gap="none" style={styles.banner}>
          <Tappable
            style={styles.open}
            onPress={() => {
              dismiss();
              push.openFromNotification(shown.notice);
            }}>
            <Row overflow="stack" gap="md">
              {!stacked && <Icon name="notifications" tone="action" />}
              <Words variant="label" strong>
                {shown.sentence}
              </Words>
            </Row>
          </Tappable>
          <Tappable aria-label={NOTICES.dismiss} onPress={dismiss} style={styles.close}>
            <Icon name="close" size={24} maxScale={2} />
          </Tappable>
        </Card>
      )}
    </View>
  );
}
