import { useIsFetching } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScroll } from '@core/device/keyboard';
import { leaveScreen } from '@core/routes';
import { useOnScreen } from '@core/useOnScreen';
import { useLook } from '@theme/look';
import { fitTitle } from '@theme/theme';
import { MIN_SIZE, SPACE } from '@theme/tokens';

import { COMMON } from '../wording';
import { Button } from './Button';
import { Row, Stack } from './Layout';
import { useStyles } from './Screen.styles';
import { Spinner } from './States';
import { Words } from './Words';

/** Set by the navigator. Only a pushed screen has a way back; a tab's bar keeps the bottom edge. */
export const Placement = createContext<'tab' | 'first' | 'pushed'>('first');

const SLOW_MS = 600;

/** Turns while a slow server is still answering. It floats, so nothing moves when it appears. */
function SlowServerSpinner() {
  const styles = useStyles();
  const fetching = useIsFetching({ type: 'active' }) > 0;
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(fetching), fetching ? SLOW_MS : 0);
    return () => clearTimeout(timer);
  }, [fetching]);
  return (
    slow && (
      <View style={styles.spinner}>
        <Spinner label={COMMON.refreshing} />
      </View>
    )
  );
}

/** A screen's ground and Back button, for one that scrolls by itself. `beside` follows Back. */
export function ScreenFrame({ children, beside }: PropsWithChildren<{ beside?: ReactNode }>) {
  const styles = useStyles();
  const placement = use(Placement);
  const { bottom } = useSafeAreaInsets();
  const onScreen = useOnScreen();

  return (
    <View role="main" style={[styles.frame, placement !== 'tab' && { paddingBottom: bottom }]}>
      {placement === 'pushed' && (
        <View style={styles.bar}>
          <Button
            kind="plain"
            compact
            icon="chevron-back"
            label={COMMON.back}
            onPress={leaveScreen}
          />
          {beside}
        </View>
      )}
      {children}
      {onScreen && <SlowServerSpinner />}
    </View>
  );
}

export interface TitleProps {
  title: string;
  /** A line under the title. */
  lead?: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
}

/** It scrolls with the content, so that large text leaves room to read. */
export function ScreenTitle({ title, lead, actions }: TitleProps) {
  const styles = useStyles();
  const look = useLook();
  return (
    <Stack gap="xs">
      <Row spread style={styles.title}>
        <Words
          variant="title"
          style={[styles.titleWords, fitTitle(title, look.width - 2 * SPACE.lg, look)]}>
          {title}
        </Words>
        {actions && <Row gap="none">{actions}</Row>}
      </Row>
      {lead && <Words tone="quiet">{lead}</Words>}
    </Stack>
  );
}

/** A scrolling screen that keeps its fields clear of the keyboard. Children are sections. */
export function Screen({
  children,
  title,
  beside,
  ...heading
}: PropsWithChildren<Partial<TitleProps> & { beside?: ReactNode }>) {
  const styles = useStyles();
  const { scale } = useLook();
  return (
    <ScreenFrame beside={beside}>
      <FormScroll
        tabIndex={0}
        clearance={2.5 * MIN_SIZE.button * Math.min(scale, 1.5)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, title === undefined && styles.untitled]}>
        {title !== undefined && <ScreenTitle title={title} {...heading} />}
        {children}
      </FormScroll>
    </ScreenFrame>
  );
}
