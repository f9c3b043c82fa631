import { Platform, Share } from 'react-native';

/** Opens the system's share sheet. */
export async function shareLink(
  title: string,
  url: string,
): Promise<'shared' | 'copied' | 'unavailable'> {
  // Android's sheet takes no separate link.
  await Share.share(
    Platform.OS === 'ios'
      ? { message: title, url }
      : { title, message: `${title}\n${url}` },
  );
  return 'shared';
}
