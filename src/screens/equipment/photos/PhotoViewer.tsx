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
  fileName: string;
  onShow: (fileName: string | undefined) => void;
  onDelete: (fileName: string) => void;
}

/** One of `fileNames` at full screen. `onShow(undefined)` closes it. */
export function PhotoViewer({
  fileNames,
  fileName,
  onShow,
  onDelete,
}: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const [zoomedFileName, setZoomedFileName] = useState<string>();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const index = fileNames.indexOf(fileName);
  const isZoomed = zoomedFileName === fileName;

  function deletePhoto(): void {
    onShow(undefined);
    onDelete(fileName);
  }

  const controls = (
    <Row justify="space-between" style={styles.toolbar}>
      <IconButton
        icon="chevron-left"
        label="Previous photo"
        color="onPanel"
        isDisabled={index === 0}
        onPress={() => onShow(fileNames[index - 1])}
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
        onPress={() => onShow(fileNames[index + 1])}
      />
    </Row>
  );
  return (
    <>
      <MediaOverlay
        title={`Photo ${index + 1} of ${fileNames.length}`}
        controls={controls}
        onDismiss={() => onShow(undefined)}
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
