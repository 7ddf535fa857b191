import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../services/DocumentPicker';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // The copy is a `file://` URI with random access, which a `content://` URI may not allow.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    return asset ? { status: 'picked', uri: asset.uri, name: asset.name } : { status: 'cancelled' };
  },
  async deleteCopy(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
