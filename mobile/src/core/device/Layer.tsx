import { useEffect } from 'react';
import { BackHandler, Keyboard, Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import type { LayerProps } from './layerProps';

const useNestedCount = create(() => 0);

/** A nested layer covers only its screen. While one is open, the app dims its own margins to match. */
export const useMarginsUncovered = () => useNestedCount(count => count > 0);

/**
 * Lies over the app. A nested layer is a plain view: iOS presents one modal at a time, and closing
 * one that holds another closes only the inner, which leaves the app frozen beneath the outer.
 */
export function Layer({ onClose, nested, children }: LayerProps) {
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (!nested) return;
    useNestedCount.setState(count => count + 1);
    return () => useNestedCount.setState(count => count - 1);
  }, [nested]);
  useEffect(() => {
    const watch = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => watch.remove();
  }, [onClose]);

  const content = (
    <View aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
  if (nested) return content;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // Otherwise an iPhone held on its side turns upright.
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      {content}
    </Modal>
  );
}
