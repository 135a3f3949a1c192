import { Asset } from 'expo-asset';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';

export const openCameraSettings = undefined;

const overrides = { locateFile: () => Asset.fromModule(decoderFile).uri };

/** Loads expo-camera's decoder from our own server. Left alone, it would come from a CDN. */
export async function loadQrDecoder() {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((fault: unknown) => {
    purgeZXingModule();
    throw fault;
  });
}
