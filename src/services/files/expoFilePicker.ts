import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from './Files';

export const expoFilePicker: FilePicker = {
  async pickFile() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, byteCount: asset.size ?? null } : null;
  },
};
