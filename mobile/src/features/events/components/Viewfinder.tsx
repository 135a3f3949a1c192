import { useQuery } from '@tanstack/react-query';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { loadQrDecoder, openCameraSettings } from '@core/device/camera';
import { useOnScreen } from '@core/useOnScreen';
import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';
import { Notice } from '@shared/kit/Notice';
import { Spinner } from '@shared/kit/States';
import { COMMON } from '@shared/wording';

import { useCameraAccess } from '../hooks/useCameraAccess';
import { DOOR } from '../wording';
import { useStyles } from './Viewfinder.styles';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

function Trouble({ message, retry }: { message: string; retry: () => unknown }) {
  return (
    <Notice tone="error" icon="camera-outline" message={message}>
      <Button kind="secondary" compact label={COMMON.tryAgain} onPress={retry} />
    </Notice>
  );
}

interface Props {
  onCode: (code: string) => void;
  /** Stands above the picture, and goes when there can be none. */
  caption: ReactNode;
}

/** The camera, reporting each QR code it sees, or what stands in its way. */
export function Viewfinder({ onCode, caption }: Props) {
  const styles = useStyles();
  const onScreen = useOnScreen();
  const { granted, ask } = useCameraAccess();
  const [broken, setBroken] = useState(false);
  const decoder = useQuery({
    queryKey: ['qr-decoder'],
    queryFn: () => loadQrDecoder().then(() => true),
    staleTime: Infinity,
    meta: { fleeting: true },
  });

  if (granted === false) {
    return openCameraSettings ? (
      <Notice icon="camera-outline" message={DOOR.denied}>
        <Button compact label={DOOR.openSettings} onPress={openCameraSettings} />
      </Notice>
    ) : (
      <Trouble message={`${DOOR.denied} ${DOOR.deniedInBrowser}`} retry={ask} />
    );
  }
  if (decoder.isError) return <Trouble message={DOOR.noDecoder} retry={() => decoder.refetch()} />;
  if (broken) return <Trouble message={DOOR.noCamera} retry={() => setBroken(false)} />;

  return (
    <>
      <Stack role="status">{caption}</Stack>
      <View role="img" aria-label={DOOR.viewfinder} accessible style={styles.frame}>
        {granted && decoder.data && onScreen ? (
          <CameraView
            style={styles.camera}
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={({ data }) => onCode(data)}
            onMountError={() => setBroken(true)}
          />
        ) : (
          <Spinner />
        )}
      </View>
    </>
  );
}
