import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** The light tap for connecting, RSVPing and checking in. */
export const hapticTap = () => void impactAsync(ImpactFeedbackStyle.Light);
