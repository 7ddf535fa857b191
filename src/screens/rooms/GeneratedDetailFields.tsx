import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import type { Editor } from '../../components/fields/editor';
import { Section } from '../../components/Section';
import { isCrawlspace, type Room, type Surface } from '../../domain/room';
import { isBelowGrade } from '../../templates/basementDepth';
import { CrawlspaceWallField } from './CrawlspaceWallField';
import { GeneratedDepthField } from './GeneratedDepthField';
import { RadiantFloorField } from './RadiantFloorField';

interface GeneratedDetailFieldsProps {
  editor: Editor<Partial<Surface>>;
  room: Room;
  surface: Surface;
}

/** The surroundings of a generated wall or floor that the room's layout does not decide. */
export function GeneratedDetailFields({
  editor,
  room,
  surface,
}: GeneratedDetailFieldsProps): ReactElement | null {
  if (surface.layoutPart === 'above') return null;
  const isFloor = surface.layoutPart === 'below';
  return (
    <Section title="Surroundings">
      <Card>
        {(!isFloor || isBelowGrade(room, surface)) && (
          <GeneratedDepthField {...{ room, surface }} />
        )}
        {isCrawlspace(surface.adjacentSpace) && <CrawlspaceWallField editor={editor} />}
        {isFloor && <RadiantFloorField editor={editor} />}
      </Card>
    </Section>
  );
}
