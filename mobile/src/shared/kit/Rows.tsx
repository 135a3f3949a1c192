import type { Tone } from '@intro-network/contracts/palette';
import { type PropsWithChildren, useId } from 'react';
import { View } from 'react-native';

import { useLook } from '@theme/look';

import { COMMON } from '../wording';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { useStyles } from './Rows.styles';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface RowWords {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowBody(props: PropsWithChildren<RowWords & { detailId?: string }>) {
  const { label, detail, detailId, icon, tone, children } = props;
  const styles = useStyles();
  const { stacked } = useLook();
  return (
    <Row overflow="stack" gap="md">
      {icon && !stacked && (
        <View style={styles.tile}>
          <Icon name={icon} tone={tone ?? 'action'} />
        </View>
      )}
      <Stack gap="none" grow>
        <Words tone={tone}>{label}</Words>
        {detail && (
          <Words id={detailId} variant="label" tone="quiet">
            {detail}
          </Words>
        )}
      </Stack>
      {children}
    </Row>
  );
}

interface LinkRowProps extends RowWords {
  onPress: () => void;
  /** It acts or opens a sheet, and so has no arrow to another screen. */
  inPlace?: boolean;
}

/** A row that leads somewhere. Put one or more in a `RowGroup`. */
export function LinkRow({ onPress, inPlace, ...words }: LinkRowProps) {
  const { stacked } = useLook();
  return (
    <Tappable onPress={onPress} style={useStyles().row}>
      <RowBody {...words}>{!stacked && !inPlace && <Icon name="chevron-forward" />}</RowBody>
    </Tappable>
  );
}

/** A row that is a switch. The whole row is the target, and its state is written as well as drawn. */
export function SwitchRow({
  on,
  onChange,
  ...words
}: RowWords & { on: boolean; onChange: (on: boolean) => void }) {
  const styles = useStyles();
  const detailId = useId();
  return (
    <Tappable
      role="switch"
      aria-checked={on}
      aria-label={words.label}
      aria-describedby={words.detail && detailId}
      accessibilityHint={words.detail}
      onPress={() => onChange(!on)}
      style={styles.row}>
      <RowBody {...words} detailId={detailId}>
        <View style={styles.state} aria-hidden>
          <Words variant="label" tone="quiet">
            {on ? COMMON.on : COMMON.off}
          </Words>
          <View style={[styles.track, on && styles.trackOn]}>
            <View style={[styles.thumb, on && styles.thumbOn]} />
          </View>
        </View>
      </RowBody>
    </Tappable>
  );
}
