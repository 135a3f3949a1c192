import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera, and looks again on coming back from Settings. */
export function useCameraAccess() {
  const [permission, ask, lookAgain] = useCameraPermissions({ request: true });
  const refused = permission?.granted === false;
  useEffect(() => {
    if (!refused) return;
    const watch = AppState.addEventListener('change', state => {
      if (state === 'active') void lookAgain();
    });
    return () => watch.remove();
  }, [refused, lookAgain]);
  return { granted: permission?.granted, ask };
}
