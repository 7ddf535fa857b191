import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { City } from '../../catalog/cities';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import type { LocalConditions } from '../../domain/project';
import { useUnitSystem } from '../../store/AppContext';
import { listWeatherFigures } from './cityText';

interface CityWeatherProps {
  city: City;
  localConditions?: LocalConditions;
}

/** A station's design temperatures and daily range, in one line. */
export function CityWeather({ city, localConditions }: CityWeatherProps): ReactElement {
  return (
    <Row wraps gap="md" style={styles.line}>
      {listWeatherFigures(city, useUnitSystem(), localConditions).map(({ label, text, color }) => (
        <AppText key={label} variant="secondary">
          {label}{' '}
          <AppText variant="label" weight="bold" color={color}>
            {text}
          </AppText>
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0 } });
