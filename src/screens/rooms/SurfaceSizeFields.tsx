import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { bindUpdate, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { Grid } from '../../components/Grid';
import type { EnvelopeType } from '../../domain/envelopeType';
import { quantityRules } from '../../domain/quantityRules';
import type { Room, Surface } from '../../domain/room';
import { useUnitSystem } from '../../store/AppContext';
import { setSurfaceArea, setSurfaceDimensions } from '../../templates/surfaceEdits';
import { formatQuantity } from '../../units/formatQuantity';
import { NetAreaRow } from './NetAreaRow';

interface SurfaceSizeFieldsProps {
  editor: Editor<Partial<Surface>>;
  room: Room;
  type: EnvelopeType | undefined;
}

/** Length × height fills in the area, and a typed area clears them. */
export function SurfaceSizeFields({ editor, room, type }: SurfaceSizeFieldsProps): ReactElement {
  const unitSystem = useUnitSystem();
  const { grossAreaFt2, openings = [] } = editor.value;
  const isWall = type === undefined || type.category === 'wall';

  function setLength(surface: Partial<Surface>, lengthFt?: number): Partial<Surface> {
    const wallHeightFt = surface.wallHeightFt ?? room.ceilingHeightFt;
    const heightFt = surface.heightFt ?? (isWall ? wallHeightFt : undefined);
    return setSurfaceDimensions(surface, { lengthFt, heightFt }, isWall);
  }

  function setHeight(surface: Partial<Surface>, heightFt?: number): Partial<Surface> {
    return setSurfaceDimensions(surface, { lengthFt: surface.lengthFt, heightFt }, isWall);
  }

  const floorAreaChip = !isWall && grossAreaFt2 === undefined && (
    <Chip
      label={`Same as the room, ${formatQuantity(room.floorAreaFt2, 'area', unitSystem)}`}
      onPress={() => editor.edit((surface) => setSurfaceArea(surface, room.floorAreaFt2))}
    />
  );
  return (
    <>
      <Grid>
        <NumberField
          label="Length"
          isOptional
          rule={quantityRules.length}
          {...bindUpdate(editor, 'lengthFt', setLength)}
        />
        <NumberField
          label={isWall ? 'Height' : 'Width'}
          isOptional
          rule={isWall ? quantityRules.height : quantityRules.length}
          {...bindUpdate(editor, 'heightFt', setHeight)}
        />
        <NumberField
          label="Gross area"
          help="Or type the area alone."
          rule={quantityRules.area}
          suggestions={floorAreaChip}
          {...bindUpdate(editor, 'grossAreaFt2', setSurfaceArea)}
        />
      </Grid>
      {grossAreaFt2 !== undefined && (
        <NetAreaRow label="Net area" {...{ grossAreaFt2, openings }} />
      )}
    </>
  );
}
