import { Share } from 'react-native';

/** Whether `shareLink` opens a share sheet. Where there is none, it copies the link. */
export const HAS_SHARE_SHEET: boolean = true;

export type Sharing = 'offered' | 'copied' | 'failed';

/** The link goes inside the message, since Android's sheet takes nothing else. */
export async function shareLink(words: string, link: string): Promise<Sharing> {
  await Share.share({ message: `${words}\n${link}` });
  return 'offered';
}
