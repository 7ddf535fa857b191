import type { ReactElement } from 'react';

import { getSurfaceDefaults } from '../../catalog/typeFactories';
import { Card } from '../../components/Card';
import { createChoices } from '../../components/choices';
import { Disclosure } from '../../components/Disclosure';
import { bindField, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { SelectField } from '../../components/fields/SelectField';
import { Section } from '../../components/Section';
import { adjacentSpaceLabels } from '../../domain/adjacentSpaceLabels';
import type { EnvelopeType } from '../../domain/envelopeType';
import { quantityRules } from '../../domain/quantityRules';
import { adjacentSpaces, isCrawlspace, type Surface } from '../../domain/room';
import { CrawlspaceWallField } from './CrawlspaceWallField';
import { DepthField } from './DepthField';
import { NeedsAnswerBadge } from './NeedsAnswerBadge';
import { RadiantFloorField } from './RadiantFloorField';

const adjacentSpaceChoices = createChoices(adjacentSpaces, adjacentSpaceLabels);

interface SurfaceDetailFieldsProps {
  editor: Editor<Partial<Surface>>;
  type: EnvelopeType;
}

/** What a surface that was added by hand borders. */
export function SurfaceDetailFields({ editor, type }: SurfaceDetailFieldsProps): ReactElement {
  const surface = editor.value;
  const { asksForDepthBelowGrade, asksForExposedPerimeter } = getSurfaceDefaults(type);
  const depthField = (
    <DepthField
      part="wall"
      isNeeded={asksForDepthBelowGrade}
      {...bindField(editor, 'depthBelowGradeFt')}
    />
  );
  return (
    <Section title="Surroundings">
      <Card>
        {asksForExposedPerimeter && (
          <NumberField
            label="Exposed slab edge"
            help="The length of edge that faces outdoors or a garage. A slab loses its heat there."
            badge={surface.exposedPerimeterFt === undefined && <NeedsAnswerBadge />}
            isOptional
            rule={quantityRules.perimeter}
            {...bindField(editor, 'exposedPerimeterFt')}
          />
        )}
        {asksForDepthBelowGrade && depthField}
        <SelectField
          label="On the other side"
          choices={adjacentSpaceChoices}
          {...bindField(editor, 'adjacentSpace')}
          value={surface.adjacentSpace ?? 'outdoors'}
        />
        {isCrawlspace(surface.adjacentSpace) && <CrawlspaceWallField editor={editor} />}
        {type.category === 'floor' && (
          <Disclosure subject="surface" isInitiallyOpen={surface.isRadiantFloor}>
            <RadiantFloorField editor={editor} />
          </Disclosure>
        )}
        {type.category === 'wall' && (
          <Disclosure
            subject="surface"
            isInitiallyOpen={!asksForDepthBelowGrade && Boolean(surface.depthBelowGradeFt)}
          >
            {!asksForDepthBelowGrade && depthField}
            <NumberField
              label="Wall height"
              help="For a wall partly below grade. Leave empty to use the ceiling height."
              isOptional
              rule={quantityRules.height}
              {...bindField(editor, 'wallHeightFt')}
            />
          </Disclosure>
        )}
      </Card>
    </Section>
  );
}
