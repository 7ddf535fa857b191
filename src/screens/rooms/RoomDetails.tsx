import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Disclosure } from '../../components/Disclosure';
import { bindField, bindUpdate } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { Grid } from '../../components/Grid';
import { ValueRow } from '../../components/ValueRow';
import { quantityRules } from '../../domain/quantityRules';
import { findRecord } from '../../domain/records';
import type { Room } from '../../domain/room';
import { useProject } from '../../store/OpenProjectContext';
import { confirmDepth, hasAssumedDepth, setFloorDepth } from '../../templates/basementDepth';
import { formatNumber } from '../../units/formatQuantity';
import { DepthField } from './DepthField';
import { useRoomEditor } from './useRoomEditor';
import { useRoomsTable } from './useRoomsTable';

interface RoomDetailsProps {
  room: Room;
  /** Opens the details where nothing else fills their column. */
  hasSpareHeight: boolean;
}

export function RoomDetails({ room, hasSpareHeight }: RoomDetailsProps): ReactElement {
  const editor = useRoomEditor(room);
  const isRoomByRoom = useProject((project) => project.mode === 'room');
  // Read once, so that clearing a field does not hide it.
  const [hadOwnGains] = useState(room.people !== undefined || room.applianceBtuh !== undefined);
  const table = useRoomsTable();
  const row = table && findRecord(table.rows, room.id);
  const formatLoad = (load: number): string => `${formatNumber(load, 0)} ${table?.totals.unit}`;
  return (
    <Disclosure subject="room" isInitiallyOpen={hasSpareHeight || hadOwnGains}>
      {(isRoomByRoom || hadOwnGains) && (
        <Grid gap="sm">
          <NumberField
            label="People in this room"
            help="Of the house’s total."
            placeholder="By area"
            isOptional
            rule={quantityRules.people}
            {...bindField(editor, 'people')}
          />
          <NumberField
            label="Appliances in this room"
            help="Of the house’s total."
            placeholder="By area"
            isOptional
            rule={quantityRules.heatGain}
            {...bindField(editor, 'applianceBtuh')}
          />
        </Grid>
      )}
      <DepthField
        part="floor"
        onConfirm={
          room.surfaces.some(hasAssumedDepth) ? () => editor.edit(confirmDepth) : undefined
        }
        {...bindUpdate(editor, 'floorDepthBelowGradeFt', setFloorDepth)}
      />
      {row && (
        <Card variant="inset" style={styles.results}>
          <ValueRow label="Sensible cooling" value={formatLoad(row.sensible)} />
          <ValueRow label="Latent cooling" value={formatLoad(row.latent)} />
          <ValueRow
            label="Heating airflow"
            value={`${formatNumber(row.heatingAirflow, 0)} ${table.airflowUnit}`}
          />
          <ValueRow label="Glass peak of this room" value={formatLoad(row.glassPeak)} />
          <AppText variant="secondary">
            The extra sun in this room’s worst hour. Allow for it if the room is its own zone.
          </AppText>
        </Card>
      )}
    </Disclosure>
  );
}

const styles = StyleSheet.create({ results: { paddingTop: 0 } });
