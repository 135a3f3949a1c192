import type { PropsWithChildren } from 'react';

export type LayerProps = PropsWithChildren<{
  label: string;
  /** Escape, Android's Back, or VoiceOver's scrub. */
  onClose: () => void;
  /** Its parent already lies over the app, as a sheet or a sheet's route does. */
  nested?: boolean;
  /** Another layer is in front of it. */
  covered?: boolean;
}>;
