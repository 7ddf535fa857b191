import type { ReactElement } from 'react';

import { DEFAULT_CRAWLSPACE_WALL_U_FACTOR } from '../../calculation/opaque';
import { bindField, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { quantityRules } from '../../domain/quantityRules';
import type { Surface } from '../../domain/room';

export function CrawlspaceWallField({
  editor,
}: {
  editor: Editor<Partial<Surface>>;
}): ReactElement {
  return (
    <NumberField
      label="Crawlspace wall U-factor"
      help="Leave empty for bare block. Type an R-value if the walls are insulated."
      isOptional
      rule={quantityRules.uFactor}
      defaultValue={DEFAULT_CRAWLSPACE_WALL_U_FACTOR}
      {...bindField(editor, 'crawlspaceWallUFactor')}
    />
  );
}
