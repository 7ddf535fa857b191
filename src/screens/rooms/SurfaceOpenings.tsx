import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import type { Surface } from '../../domain/room';
import type { SurfacePath } from '../../domain/roomEdits';
import { OpeningChips } from './OpeningChips';
import { OpeningRows } from './OpeningRows';

interface SurfaceOpeningsProps {
  path: SurfacePath;
  surface: Surface;
}

export function SurfaceOpenings({ path, surface }: SurfaceOpeningsProps): ReactElement {
  return (
    <Section title="Openings">
      <Card>
        <OpeningChips key={surface.envelopeTypeId} {...{ path, surface }} />
        <OpeningRows {...{ path, surface }} />
      </Card>
    </Section>
  );
}
