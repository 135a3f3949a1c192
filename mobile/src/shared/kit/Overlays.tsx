import { useEffect, useId } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';

import { Layer } from '@core/device/Layer';
import { MIN_SIZE, SPACE } from '@theme/tokens';

import { COMMON } from '../wording';
import { Button } from './Button';
import { useQuestion } from './confirm';
import { Card } from './Layout';
import { Notice } from './Notice';
import { useStyles } from './Overlays.styles';
import { resumeToast } from './toasts';
import { Words } from './Words';

function Dialog({ nested }: { nested?: boolean }) {
  const styles = useStyles();
  const question = useQuestion(({ open }) => open);
  if (!question) return null;
  const cancel = () => question.answer(false);

  return (
    <Layer label={question.title} nested={nested} onClose={cancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.centre}>
        <Card gap="lg" style={styles.dialog}>
          <Words variant="heading">{question.title}</Words>
          {question.message && <Words>{question.message}</Words>}
          <Button
            kind={question.danger ? 'danger' : 'primary'}
            label={question.action}
            onPress={() => question.answer(true)}
          />
          <Button kind="plain" label={COMMON.cancel} onPress={cancel} />
        </Card>
      </ScrollView>
    </Layer>
  );
}

function ToastBody({ message, refusal }: { message?: string; refusal?: boolean }) {
  const styles = useStyles();
  return (
    <View role="status" style={[styles.toast, !refusal && styles.passing]}>
      {message && (
        <ScrollView>
          <Notice tone={refusal ? 'error' : 'success'} message={message}>
            {refusal && (
              <Button
                kind="secondary"
                compact
                label={COMMON.dismiss}
                onPress={() => Toast.hide()}
              />
            )}
          </Notice>
        </ScrollView>
      )}
    </View>
  );
}

const TOASTS: ToastConfig = {
  done: ({ text1, isVisible }) => <ToastBody message={isVisible ? text1 : undefined} />,
  refusal: ({ text1, isVisible }) => <ToastBody message={isVisible ? text1 : undefined} refusal />,
};

/** A toast leaves Back in sight, and in reach. */
const BELOW_HEADER = MIN_SIZE.header + SPACE.sm;

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Where dialogs and toasts appear. A sheet has its own, since a phone shows nothing from beneath
 * a modal; that of the sheet opened last is used.
 */
export function Overlays({ inSheet }: { inSheet?: boolean }) {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const inFront = useHosts(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: inSheet ? [...ids, id] : [id, ...ids] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter(other => other !== id) }));
  }, [id, inSheet]);
  useEffect(() => {
    if (inFront) resumeToast();
  }, [inFront]);

  if (!inFront) return null;
  return (
    <>
      <Dialog nested={inSheet} />
      <Toast config={TOASTS} type="done" topOffset={top + BELOW_HEADER} swipeable={false} />
    </>
  );
}
