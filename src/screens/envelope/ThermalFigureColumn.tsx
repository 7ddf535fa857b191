import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';

/** The lines of `formatThermalFigures`, at the end of a row. */
export function ThermalFigureColumn({ lines }: { lines: readonly string[] }): ReactElement {
  return (
    <Column>
      {lines.map((line, index) => (
        <AppText
          key={line}
          variant={index === 0 ? 'rowTitle' : 'secondary'}
          color={index === 0 ? 'title' : 'secondaryText'}
          align="right"
          isTabular
          maxScale={1.3}
        >
          {line}
        </AppText>
      ))}
    </Column>
  );
}
