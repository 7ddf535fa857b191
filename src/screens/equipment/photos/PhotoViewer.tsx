import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { radii, spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { MediaOverlay } from '../MediaOverlay';
import { StoredPhoto } from './StoredPhoto';
import { ZoomableView } from './ZoomableView';

const ZOOMED_SCALE = 2.5;

interface PhotoViewerProps {
  fileNames: readonly string[];
  initialFileName: string;
  onDelete: (fileName: string) => void;
  onDismiss: () => void;
}

/** Steps through `fileNames` at full screen. Deleting a photo dismisses it. */
export function PhotoViewer({
  fileNames,
  initialFileName,
  onDelete,
  onDismiss,
}: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const [index, setIndex] = useState(fileNames.indexOf(initialFileName));
  const [zoomedFileName, setZoomedFileName] = useState<string>();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const fileName = fileNames[index] ?? initialFileName;
  const isZoomed = zoomedFileName === fileName;

  function deletePhoto(): void {
    onDismiss();
    onDelete(fileName);
  }

  const controls = (
    <Row justify="space-between" style={styles.toolbar}>
      <IconButton
        icon="chevron-left"
        label="Previous photo"
        color="onPanel"
        isDisabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <IconButton
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        color="onPanel"
        onPress={() => setZoomedFileName(isZoomed ? undefined : fileName)}
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete photo"
        color="onPanel"
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <IconButton
        icon="chevron-right"
        label="Next photo"
        color="onPanel"
        isDisabled={index === fileNames.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </Row>
  );
  return (
    <>
      <MediaOverlay
        title={`Photo ${index + 1} of ${fileNames.length}`}
        controls={controls}
        onDismiss={onDismiss}
      >
        <ZoomableView key={fileName} targetScale={isZoomed ? ZOOMED_SCALE : 1}>
          <StoredPhoto fileName={fileName} isFullScreen />
        </ZoomableView>
      </MediaOverlay>
      {isConfirmingDeletion && (
        <ConfirmDialog
          title="Delete this photo?"
          message="It is removed from this unit. Your photo library is not changed."
          actions={[{ label: 'Delete', isDestructive: true, onPress: deletePhoto }]}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.panelDivider,
    backgroundColor: colors.panel,
  },
}));
