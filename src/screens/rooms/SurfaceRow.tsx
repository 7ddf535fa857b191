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
import { useTheme } from '../../theme/ThemeProvider';
import { describeLoads, LoadPair } from './LoadPair';
import { surfaceIcons } from './roomIcons';
import { describeSurface, getSurfaceName, joinNumbersToUnits } from './surfaceText';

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
  const isStacked = useTheme().isLargeText;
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
  const tile =
    surface.orientation === 'horizontal' ? (
      <IconTile icon={surfaceIcons[type?.category ?? 'floor']} />
    ) : (
      <IconTile text={surface.orientation} />
    );
  const badge = isAssumed && <Badge label="Assumed" tone="warning" />;
  const figures = loads && <LoadPair loads={loads} />;
  const text = (
    <Column fills={!isStacked}>
      <Row wraps style={styles.titleRow}>
        <AppText variant="rowTitle" numberOfLines={3} style={styles.title}>
          {type?.name}
          {isEditLink && '\u00A0'}
          {isEditLink && <Icon name="pencil" size={15} color="secondaryText" />}
        </AppText>
        {!isStacked && badge}
      </Row>
      <AppText variant="secondary">{joinNumbersToUnits(description)}</AppText>
    </Column>
  );
  return (
    <Touchable
      label={`${action} ${getSurfaceName(surface, type)}: ${details.filter(Boolean).join(', ')}`}
      onPress={onPress}
      style={isStacked ? styles.stackedRow : styles.row}
    >
      {isStacked ? (
        <>
          <Row gap="md">
            {tile}
            <Row style={styles.badgeCell}>{badge}</Row>
            {figures}
          </Row>
          {text}
        </>
      ) : (
        <>
          {tile}
          {text}
          {figures}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  stackedRow: { gap: spacing.xs, paddingVertical: spacing.md },
  badgeCell: { flex: 1 },
  titleRow: { rowGap: 0 },
  title: { flexShrink: 1 },
});
