import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AccessNotice } from '../../../components/AccessNotice';
import { ActionSheet } from '../../../components/ActionSheet';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { BORDER_WIDTH, radii, spacing } from '../../../theme/metrics';
import { createStylesHook, useTheme } from '../../../theme/ThemeProvider';
import { StoredPhoto } from './StoredPhoto';
import { usePhotoPicker } from './usePhotoPicker';

/** Three tiles fit across a card on a 360-point phone. */
const TILE_SIZE = 92;

interface PhotoGridProps {
  fileNames: readonly string[];
  /** Receives the name of a file that is already in app storage. */
  onAdd: (fileName: string) => void;
  onView: (fileName: string) => void;
}

export function PhotoGrid({ fileNames, onAdd, onView }: PhotoGridProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isLibraryDenied, cameraProblem, isBusy, pickPhoto } = usePhotoPicker(onAdd);
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  if (isLibraryDenied) {
    return (
      <AccessNotice
        problem="libraryDenied"
        message="Photos are hidden until you allow access. None has been deleted."
      />
    );
  }
  return (
    <Column gap="md">
      <Row wraps>
        {fileNames.map((fileName, index) => (
          <Touchable
            key={fileName}
            label={`View photo ${index + 1}`}
            onPress={() => onView(fileName)}
            style={styles.tile}
          >
            <StoredPhoto fileName={fileName} />
          </Touchable>
        ))}
        <Touchable
          label="Add photo"
          disabled={isBusy}
          aria-busy={isBusy}
          onPress={() => setIsChoosingSource(true)}
          style={[styles.tile, styles.addTile]}
        >
          {isBusy ? (
            <ActivityIndicator color={colors.title} />
          ) : (
            <Icon name="camera-plus" size={26} />
          )}
          <AppText variant="caption" color="title" maxScale={1.15}>
            Add photo
          </AppText>
        </Touchable>
      </Row>
      {cameraProblem && (
        <AccessNotice problem={cameraProblem} message="Choose a photo from the library instead." />
      )}
      {isChoosingSource && (
        <ActionSheet
          title="Add photo"
          actions={[
            { label: 'Take a photo', icon: 'camera', onPress: () => pickPhoto('camera') },
            { label: 'Choose from library', icon: 'image', onPress: () => pickPhoto('library') },
          ]}
          onDismiss={() => setIsChoosingSource(false)}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.iconTile,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.title,
    backgroundColor: colors.tones.info.fill,
  },
}));
