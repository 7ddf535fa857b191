import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { useServices } from '../../../store/AppContext';
import { spacing } from '../../../theme/metrics';

interface StoredPhotoProps {
  fileName: string;
  /** Shows the whole photo at full resolution on black. Otherwise it is a cropped thumbnail. */
  isFullScreen?: boolean;
}

/** Fills its parent with a photo, or with a placeholder when the file is missing or damaged. */
export function StoredPhoto({ fileName, isFullScreen = false }: StoredPhotoProps): ReactElement {
  const { fileStore } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    const color = isFullScreen ? 'onPanelSecondary' : 'secondaryText';
    return (
      <Column fills gap="xs" style={styles.placeholder}>
        <Icon name="image-off-outline" size={isFullScreen ? 48 : 26} color={color} />
        <AppText variant="caption" color={color} align="center" maxScale={1.3}>
          Photo missing
        </AppText>
      </Column>
    );
  }
  return (
    <Image
      accessibilityLabel="Equipment photo"
      source={{ uri: fileStore.getUri('images', fileName) }}
      contentFit={isFullScreen ? 'contain' : 'cover'}
      allowDownscaling={!isFullScreen}
      // The disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      onError={() => setHasFailed(true)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  placeholder: { alignItems: 'center', justifyContent: 'center', padding: spacing.sm },
});
