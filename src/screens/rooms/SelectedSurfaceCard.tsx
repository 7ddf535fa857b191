import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { useStackNavigation } from '../../components/useStackNavigation';
import type { Room, Surface } from '../../domain/room';
import { isRoomSide } from '../../domain/roomLayout';
import { useProject } from '../../store/OpenProjectContext';
import { isBelowGrade } from '../../templates/basementDepth';
import { isDrawnRoom } from '../../templates/layoutSurfaces';
import { getOpeningKinds } from '../../templates/openingPresets';
import { spacing } from '../../theme/metrics';
import { AssumedSurfaceNotice } from './AssumedSurfaceNotice';
import { ExposedLengthField } from './ExposedLengthField';
import { GeneratedDepthField } from './GeneratedDepthField';
import { OpeningChips } from './OpeningChips';
import { OpeningRows } from './OpeningRows';
import { SideExposureControl } from './SideExposureControl';
import { SurfaceRow } from './SurfaceRow';

interface SelectedSurfaceCardProps {
  room: Room;
  surface: Surface;
}

/** The size chips stand above the openings, so that a new row does not move them. */
export function SelectedSurfaceCard({ room, surface }: SelectedSurfaceCardProps): ReactElement {
  const navigation = useStackNavigation();
  const takesOpenings = useProject((project) => getOpeningKinds(project, surface).length > 0);
  const path = { roomId: room.id, surfaceId: surface.id };
  const side = surface.layoutPart;
  const isSide = isDrawnRoom(room) && isRoomSide(side);
  const openForm = (): void => navigation.push('Surface', path);
  return (
    <Card variant="selected" style={styles.card}>
      <SurfaceRow roomId={room.id} surface={surface} isEditLink onPress={openForm} />
      {isSide && <SideExposureControl {...{ room, side }} />}
      {isBelowGrade(room, surface) && <GeneratedDepthField {...{ room, surface }} />}
      {takesOpenings ? (
        <OpeningChips key={surface.envelopeTypeId} {...{ path, surface }} />
      ) : (
        <Row>
          <Chip label="Type and details" icon="pencil" onPress={openForm} />
        </Row>
      )}
      <OpeningRows {...{ path, surface }} />
      {isSide && <ExposedLengthField {...{ room, side }} />}
      {surface.isAssumed && !surface.layoutPart && <AssumedSurfaceNotice path={path} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: 0,
    paddingBottom: spacing.md,
  },
});
