import type { ReactElement } from 'react';

import { DEFAULT_CRAWLSPACE_WALL_U_FACTOR } from '../../calculation/opaque';
import { getSurfaceDefaults } from '../../catalog/typeFactories';
import { Card } from '../../components/Card';
import { createChoices } from '../../components/choices';
import { Disclosure } from '../../components/Disclosure';
import { bindField, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { SelectField } from '../../components/fields/SelectField';
import { SwitchField } from '../../components/fields/SwitchField';
import { Section } from '../../components/Section';
import { adjacentSpaceLabels } from '../../domain/adjacentSpaceLabels';
import type { EnvelopeType } from '../../domain/envelopeType';
import { quantityRules } from '../../domain/quantityRules';
import { adjacentSpaces, isCrawlspace, type Surface } from '../../domain/room';
import { DepthField } from './DepthField';

const adjacentSpaceChoices = createChoices(adjacentSpaces, adjacentSpaceLabels);

interface SurfaceDetailFieldsProps {
  editor: Editor<Partial<Surface>>;
  type: EnvelopeType;
}

/** What the surface borders. For a generated surface the room's layout decides most of it. */
export function SurfaceDetailFields({
  editor,
  type,
}: SurfaceDetailFieldsProps): ReactElement | null {
  const surface = editor.value;
  const isManual = surface.layoutPart === undefined;
  const isWall = type.category === 'wall';
  const isFloor = type.category === 'floor';
  const defaults = getSurfaceDefaults(type);
  const asksForDepth = defaults.asksForDepthBelowGrade;
  const hasDetail = surface.isRadiantFloor || (!asksForDepth && !!surface.depthBelowGradeFt);
  if (!isManual && !isWall && !isFloor) return null;

  const radiantField = isFloor && (
    <SwitchField
      label="Radiant floor"
      help="Heated by pipes or cables, so it loses more heat."
      {...bindField(editor, 'isRadiantFloor')}
    />
  );
  return (
    <Section title="Surroundings">
      <Card>
        {isManual && defaults.asksForExposedPerimeter && (
          <NumberField
            label="Exposed slab edge"
            help="The length of edge that faces outdoors or a garage. A slab loses its heat there."
            isOptional
            rule={quantityRules.perimeter}
            {...bindField(editor, 'exposedPerimeterFt')}
          />
        )}
        {asksForDepth && <DepthField editor={editor} />}
        {isManual && (
          <SelectField
            label="On the other side"
            choices={adjacentSpaceChoices}
            {...bindField(editor, 'adjacentSpace')}
            value={surface.adjacentSpace ?? 'outdoors'}
          />
        )}
        {isCrawlspace(surface.adjacentSpace) && (
          <NumberField
            label="Crawlspace wall U-factor"
            help="Leave empty for bare block. Type an R-value if the walls are insulated."
            isOptional
            rule={quantityRules.uFactor}
            defaultValue={DEFAULT_CRAWLSPACE_WALL_U_FACTOR}
            {...bindField(editor, 'crawlspaceWallUFactor')}
          />
        )}
        {!isManual && radiantField}
        {(isWall || (isManual && isFloor)) && (
          <Disclosure subject="surface" isInitiallyOpen={hasDetail}>
            {radiantField}
            {isWall && !asksForDepth && <DepthField editor={editor} />}
            {isWall && isManual && (
              <NumberField
                label="Wall height"
                help="For a wall partly below grade. Leave empty to use the ceiling height."
                isOptional
                rule={quantityRules.height}
                {...bindField(editor, 'wallHeightFt')}
              />
            )}
          </Disclosure>
        )}
      </Card>
    </Section>
  );
}
