import { Modal } from 'react-native';

import type { LayerProps } from './layerProps';

/** In a browser every layer is a modal, which keeps the focus inside it. */
export function Layer({ label, onClose, covered, children }: LayerProps) {
  return (
    <Modal transparent onRequestClose={onClose} aria-label={label} aria-hidden={covered}>
      {children}
    </Modal>
  );
}

export const useMarginsUncovered = () => false;
