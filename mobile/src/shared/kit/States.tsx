import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { problemOf } from '@core/api/http';
import { useLook } from '@theme/look';

import { COMMON } from '../wording';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Notice } from './Notice';
import { useStyles } from './States.styles';
import { Words } from './Words';

/** An icon, a line, and as its child the action that fills the gap. */
export function NothingHere({
  icon,
  message,
  children,
}: PropsWithChildren<{ icon: IconName; message: string }>) {
  const styles = useStyles();
  return (
    <Stack centred style={styles.empty}>
      <View style={styles.halo}>
        <Icon name={icon} tone="action" size={32} maxScale={1.5} />
      </View>
      <Words tone="quiet" centred>
        {message}
      </Words>
      {children}
    </Stack>
  );
}

/** The outline of rows that are on their way. */
export function Bones({ rows = 3 }: { rows?: number }) {
  const styles = useStyles();
  return (
    <Stack gap="xl" role="progressbar" aria-label={COMMON.loading} accessible style={styles.bones}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.boneRow}>
          <View style={styles.boneFace} />
          <Stack grow>
            <View style={[styles.boneLine, styles.boneShort]} />
            <View style={styles.boneLine} />
            <View style={styles.boneLine} />
          </Stack>
        </View>
      ))}
    </Stack>
  );
}

export function Spinner({ label = COMMON.loading }: { label?: string }) {
  return <ActivityIndicator color={useLook().colours.action} aria-label={label} />;
}

export function Failed({ fault, retry }: { fault: unknown; retry: () => unknown }) {
  const { code, message } = problemOf(fault);
  return (
    <Notice tone="error" message={message}>
      {code !== 'not_found' && (
        <Button kind="secondary" compact label={COMMON.tryAgain} onPress={retry} />
      )}
    </Notice>
  );
}

interface LoadedProps<Data> {
  read: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a read's data, cached or fresh. Without any, it shows that it is loading or why it failed. */
export function Loaded<Data>({ read, children }: LoadedProps<Data>) {
  if (read.data !== undefined) return children(read.data);
  return read.error ? (
    <Failed fault={read.error} retry={() => read.refetch()} />
  ) : (
    <Bones rows={2} />
  );
}
