import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetInput } from '@core/device/keyboard';
import { Layer } from '@core/device/Layer';
import { leaveScreen } from '@core/routes';
import { useOnScreen } from '@core/useOnScreen';
import { SPACE } from '@theme/tokens';

import { COMMON } from '../wording';
import { Button } from './Button';
import { useQuestion } from './confirm';
import { InputKind } from './Field';
import { Row } from './Layout';
import { Overlays } from './Overlays';
import { useStyles } from './SheetPanel.styles';
import { Words } from './Words';

// The library's own handle and ground announce themselves as sliders.
function Handle() {
  return <View style={useStyles().handle} />;
}

function Ground({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[style, useStyles().ground]} />;
}

interface Props {
  title: string;
  /** Without it the sheet is a route of its own, which closing leaves. */
  onClose?: () => void;
}

/** A sheet that is open for as long as it is mounted. Escape, Back, a drag or a tap outside closes it. */
export function SheetPanel(props: PropsWithChildren<Props>) {
  const { title, onClose = leaveScreen, children } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const question = useQuestion(({ open }) => open);
  const asking = question !== undefined;
  if (!useOnScreen()) return null;

  return (
    <Layer
      label={title}
      nested={!props.onClose}
      covered={asking}
      onClose={question ? () => question.answer(false) : onClose}>
      <GestureHandlerRootView style={styles.root}>
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={styles.column} aria-hidden={asking}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={{ duration: 250 }}
            // Otherwise a browser scrolls the sheet's container to reach the focus while it slides in.
            detached
            enableOverDrag={false}
            enablePanDownToClose
            enableContentPanningGesture={false}
            keyboardBlurBehavior="restore"
            topInset={top + SPACE.xl}
            handleComponent={Handle}
            backgroundComponent={Ground}
            onClose={onClose}>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: bottom + SPACE.xl }]}>
                <Row spread>
                  <Words variant="title" level={2}>
                    {title}
                  </Words>
                  <Button kind="plain" compact label={COMMON.close} onPress={onClose} />
                </Row>
                <InputKind value={SheetInput}>{children}</InputKind>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        <Overlays inSheet />
      </GestureHandlerRootView>
    </Layer>
  );
}
