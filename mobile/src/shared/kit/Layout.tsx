import type { TintedTone } from '@intro-network/contracts/palette';
import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useLook } from '@theme/look';
import type { Space } from '@theme/tokens';

import { GAPS, useStyles } from './Layout.styles';
import { Words } from './Words';

interface BoxProps extends ViewProps {
  gap?: Space;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  /** Keeps the screen's edge on both sides. */
  inset?: boolean;
}

function useBoxStyle({ gap = 'md', grow, inset }: BoxProps) {
  const styles = useStyles();
  return [styles.box, GAPS[gap], grow && styles.grow, inset && styles.inset];
}

/** Children one above another. */
export function Stack({
  gap,
  grow,
  inset,
  centred,
  style,
  ...props
}: BoxProps & { centred?: boolean }) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[useBoxStyle({ gap, grow, inset }), centred && styles.centred, style]}
    />
  );
}

interface RowProps extends BoxProps {
  /** `wrap` moves children to the next line; `stack` makes a column of them once text is large. */
  overflow?: 'wrap' | 'stack';
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
  top?: boolean;
}

/** Children side by side, for as long as they fit. */
export function Row({
  gap = 'sm',
  grow,
  inset,
  overflow = 'wrap',
  spread,
  top,
  style,
  ...props
}: RowProps) {
  const styles = useStyles();
  const stacked = useLook().stacked && overflow === 'stack';
  const across = [
    styles.row,
    overflow === 'wrap' && styles.wrap,
    spread && styles.spread,
    top && styles.top,
  ];
  return <View {...props} style={[useBoxStyle({ gap, grow, inset }), !stacked && across, style]} />;
}

export function Card({ tone, style, ...props }: BoxProps & { tone?: TintedTone }) {
  const { colours } = useLook();
  const ground = tone && { backgroundColor: colours[`${tone}Ground`] };
  return <Stack {...props} style={[useStyles().card, ground, style]} />;
}

export const Divider = () => <View style={useStyles().divider} />;

/** Rows in one card, with a line between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.group]}>
      {Children.toArray(children).map((row, at) => (
        <Fragment key={(row as { key?: string }).key ?? at}>
          {at > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>) {
  return (
    <Stack>
      <Row spread>
        <Words variant="heading">{title}</Words>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

/** Marks something new. Its owner's accessible name must say so too. */
export const Dot = ({ style }: Pick<ViewProps, 'style'>) => (
  <View testID="dot" style={[useStyles().dot, style]} />
);
