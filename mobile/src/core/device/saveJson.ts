import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'saved');

/** Hands a file to the system's share sheet, from which it can be saved or sent. */
export async function saveJson(name: string, json: string) {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Removes the app's own copies. They outlast the sheet, since Android's apps read them later. */
export function forgetSavedJson() {
  if (folder().exists) folder().delete();
}
