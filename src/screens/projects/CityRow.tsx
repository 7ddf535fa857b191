import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatCityName, type City } from '../../catalog/cities';
import type { CitySuggestion } from '../../catalog/citySuggestions';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useUnitSystem } from '../../store/AppContext';
import { spacing } from '../../theme/metrics';
import { CityWeather } from './CityWeather';
import { formatStation, listWeatherFigures } from './cityText';

interface CityRowProps {
  match: CitySuggestion;
  isSelected: boolean;
  onSelect: (city: City) => void;
}

export function CityRow({ match, isSelected, onSelect }: CityRowProps): ReactElement {
  const unitSystem = useUnitSystem();
  const { city, nearbyCityName, isRecent } = match;
  const name = formatCityName(city);
  const station = formatStation(city, unitSystem);
  const nearbyNote = nearbyCityName && `Near ${nearbyCityName}`;
  const figures = listWeatherFigures(city, unitSystem).map(({ label, text }) => `${label} ${text}`);
  return (
    <Touchable
      label={[name, nearbyNote, station, ...figures].filter(Boolean).join(', ')}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(city)}
      style={styles.row}
    >
      <Column fills gap="xs">
        <Row wraps>
          <AppText variant="rowTitle" style={styles.name}>
            {name}
          </AppText>
          {nearbyNote ? <Badge label={nearbyNote} tone="info" /> : null}
          {isRecent && <Badge label="Recent" />}
        </Row>
        <AppText variant="secondary">{station}</AppText>
        <CityWeather city={city} />
      </Column>
      {isSelected && <Icon name="check-circle" color="action" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  name: { flexShrink: 1 },
});
