import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

/** The system's share sheet. Each method also resolves if the user cancels. */
export interface ShareService {
  shareUrl(url: string): Promise<void>;
  /** `uri` names a file on the device. */
  shareFile(file: { uri: string; mimeType: string }): Promise<void>;
  /** Downloads `url` and offers the file, so that it can be saved or sent as a picture. */
  shareImage(url: string): Promise<void>;
}

export const shareService: ShareService = {
  async shareUrl(url) {
    // Android ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  async shareImage(url) {
    const file = await File.downloadFileAsync(url, Paths.cache, { idempotent: true });
    await shareAsync(file.uri, { mimeType: 'image/*' });
  },
};
