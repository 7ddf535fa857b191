import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Row } from '../../components/Row';
import { useStackNavigation } from '../../components/useStackNavigation';
import type { Room, Surface } from '../../domain/room';
import { useServices } from '../../store/AppContext';
import { spacing } from '../../theme/metrics';
import { LoadLegend } from './LoadLegend';
import { SelectedSurfaceCard } from './SelectedSurfaceCard';
import { SurfaceRow } from './SurfaceRow';
import { getSurfaceKey, type SurfaceSelection } from './surfaceSelection';

/** Aligns the selected card's content with the rows around it. */
const CARD_OVERHANG = 10;

interface SurfaceListProps {
  room: Room;
  expandedSurface: Surface | undefined;
  onSelect: (selection: SurfaceSelection) => void;
}

export function SurfaceList({ room, expandedSurface, onSelect }: SurfaceListProps): ReactElement {
  const navigation = useStackNavigation();
  const { createId } = useServices();

  function addSurface(): void {
    const surfaceId = createId();
    onSelect({ key: surfaceId, isFromDiagram: false });
    navigation.push('Surface', { roomId: room.id, surfaceId, isNew: true });
  }

  return (
    <Column>
      <Row wraps justify="space-between" style={styles.header}>
        <Column>
          <AppText variant="heading" role="heading">
            Surfaces
          </AppText>
          {room.surfaces.length > 0 && <LoadLegend />}
        </Column>
        <Chip label="Add surface" icon="plus" onPress={addSurface} />
      </Row>
      {room.surfaces.length === 0 && (
        <AppText variant="bodySmall" color="secondaryText">
          {room.layout
            ? 'No surfaces yet. Tap each outside wall in the diagram, and say what is above and below.'
            : 'No surfaces yet. Add each wall, ceiling and floor that faces outdoors or an unheated space.'}
        </AppText>
      )}
      {room.surfaces.map((surface, index) =>
        surface === expandedSurface ? (
          <Column key={surface.id} style={styles.selected}>
            <SelectedSurfaceCard {...{ room, surface }} />
          </Column>
        ) : (
          <Fragment key={surface.id}>
            {index > 0 && room.surfaces[index - 1] !== expandedSurface && <Divider />}
            <SurfaceRow
              roomId={room.id}
              surface={surface}
              onPress={() => onSelect({ key: getSurfaceKey(surface), isFromDiagram: false })}
            />
          </Fragment>
        ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
  selected: { marginHorizontal: -CARD_OVERHANG },
});
