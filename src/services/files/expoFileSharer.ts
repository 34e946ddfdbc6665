import { shareAsync } from 'expo-sharing';

import type { FileSharer } from './Files';

export const expoFileSharer: FileSharer = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
