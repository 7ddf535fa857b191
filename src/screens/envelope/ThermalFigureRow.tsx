import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { useTheme } from '../../theme/ThemeProvider';

interface ThermalFigureRowProps extends PropsWithChildren {
  /** The lines of `formatThermalFigures`. */
  figures: readonly string[];
}

/** The children with the figures beside them, or under them at a large text size. */
export function ThermalFigureRow({ figures, children }: ThermalFigureRowProps): ReactElement {
  const { isLargeText } = useTheme();
  if (isLargeText) {
    return (
      <Column fills>
        {children}
        <AppText variant="label" weight="bold" color="title" isTabular>
          {figures.join(' · ')}
        </AppText>
      </Column>
    );
  }
  return (
    <Row gap="md" style={styles.row}>
      <Column fills>{children}</Column>
      <Column>
        {figures.map((figure, index) => (
          <AppText
            key={figure}
            variant={index === 0 ? 'rowTitle' : 'secondary'}
            color={index === 0 ? 'title' : 'secondaryText'}
            align="right"
            isTabular
            maxScale={1.3}
          >
            {figure}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flex: 1 } });
