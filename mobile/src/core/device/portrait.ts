import { PHOTO_SIDE } from '@intro-network/contracts/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

export type PortraitChoice = { jpeg: string } | { failed: 'denied' | 'unreadable' } | undefined;

/** The middle square of a picture, made small, as a JPEG in base64. */
async function shrink(uri: string) {
  // Measured after decoding, which turns it upright.
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const side = Math.min(width, height);
  const margin = (length: number) => Math.floor((length - side) / 2);
  const small = Math.min(side, PHOTO_SIDE);

  const square = await context
    .crop({ originX: margin(width), originY: margin(height), width: side, height: side })
    .resize({ width: small, height: small })
    .renderAsync();
  const saved = await square.saveAsync({ format: SaveFormat.JPEG, compress: 0.9, base64: true });
  return saved.base64;
}

async function pickFromLibrary(): Promise<PortraitChoice> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (!assets?.[0]) return undefined;
  const jpeg = await shrink(assets[0].uri);
  return jpeg ? { jpeg } : { failed: 'unreadable' };
}

/** Lets the member choose a photo from their library. It is undefined if they change their mind. */
export async function choosePortrait(): Promise<PortraitChoice> {
  // Android's picker needs no permission, and before Android 13 asking means asking for all storage.
  const allowed =
    Platform.OS === 'android' || (await requestMediaLibraryPermissionsAsync()).granted;
  if (!allowed) return { failed: 'denied' };
  return pickFromLibrary().catch(() => ({ failed: 'unreadable' }));
}
