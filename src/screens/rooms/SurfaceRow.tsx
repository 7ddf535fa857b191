import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { findRecord } from '../../domain/records';
import type { Surface } from '../../domain/room';
import { getSurfaceLoads } from '../../reports/surfaceLoads';
import { useUnitSystem } from '../../store/AppContext';
import { useLiveResult, useProject } from '../../store/OpenProjectContext';
import { spacing } from '../../theme/metrics';
import { describeLoads, LoadPair } from './LoadPair';
import { surfaceIcons } from './roomIcons';
import { describeSurface, getSurfaceName } from './surfaceText';

interface SurfaceRowProps {
  roomId: string;
  surface: Surface;
  /** Marks the row of the selected surface, which opens its form. */
  isEditLink?: boolean;
  onPress: () => void;
}

export function SurfaceRow({
  roomId,
  surface,
  isEditLink = false,
  onPress,
}: SurfaceRowProps): ReactElement {
  const unitSystem = useUnitSystem();
  const result = useLiveResult();
  const type = useProject((project) => findRecord(project.envelopeTypes, surface.envelopeTypeId));
  const roomLoads = result.status === 'calculated' && findRecord(result.loads.rooms, roomId);
  const loads = roomLoads ? getSurfaceLoads(roomLoads, surface.id, unitSystem) : undefined;
  const description = describeSurface(surface, unitSystem);
  const isAssumed = surface.isAssumed || type?.isAssumed;
  const details = [
    type?.name,
    isAssumed && 'assumed',
    description,
    loads && describeLoads(loads, loads.unit),
  ];
  const action = isEditLink ? 'Edit' : 'Select';
  return (
    <Touchable
      label={`${action} ${getSurfaceName(surface, type)}: ${details.filter(Boolean).join(', ')}`}
      onPress={onPress}
      style={styles.row}
    >
      {surface.orientation === 'horizontal' ? (
        <IconTile icon={surfaceIcons[type?.category ?? 'floor']} />
      ) : (
        <IconTile text={surface.orientation} />
      )}
      <Column fills>
        <Row wraps style={styles.titleRow}>
          <AppText variant="rowTitle" numberOfLines={3} style={styles.title}>
            {type?.name}
            {isEditLink && ' '}
            {isEditLink && <Icon name="pencil" size={15} color="secondaryText" />}
          </AppText>
          {isAssumed && <Badge label="Assumed" tone="warning" />}
        </Row>
        <AppText variant="secondary">{description}</AppText>
      </Column>
      {loads && <LoadPair loads={loads} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  titleRow: { rowGap: 0 },
  title: { flexShrink: 1 },
});
