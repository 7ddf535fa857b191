import { useState, type ReactElement } from 'react';

import { findCity, formatCityName, type City } from '../../catalog/cities';
import { Column } from '../../components/Column';
import type { Editor } from '../../components/fields/editor';
import { PickerField } from '../../components/fields/PickerField';
import type { Project } from '../../domain/project';
import { useUnitSystem } from '../../store/AppContext';
import {
  changeCity,
  hasLocalConditions,
  type LocalConditionsAction,
} from '../../templates/changeCity';
import { ChangeCityDialog } from './ChangeCityDialog';
import { CitySheet } from './CitySheet';
import { formatStation } from './cityText';
import { CityWeather } from './CityWeather';

/** Picks the project's weather station, and asks first when that affects values the user entered. */
export function CityField({ editor }: { editor: Editor<Project> }): ReactElement {
  const unitSystem = useUnitSystem();
  const [isPicking, setIsPicking] = useState(false);
  const [pendingCity, setPendingCity] = useState<City>();
  const { cityId, localConditions } = editor.value;
  const city = findCity(cityId);

  function applyCity(nextCity: City, action: LocalConditionsAction): void {
    editor.edit((project) => changeCity(project, nextCity.id, action));
  }

  function selectCity(nextCity: City): void {
    setIsPicking(false);
    if (nextCity.id !== cityId && hasLocalConditions(localConditions)) setPendingCity(nextCity);
    else applyCity(nextCity, 'discard');
  }

  return (
    <Column gap="sm">
      <PickerField
        label="City"
        placeholder="Pick a city"
        icon="magnify"
        text={city && formatCityName(city)}
        detail={city && formatStation(city, unitSystem)}
        error={editor.errors?.cityId}
        onPress={() => setIsPicking(true)}
      />
      {city && <CityWeather city={city} localConditions={localConditions} />}
      {isPicking && (
        <CitySheet
          selectedCityId={cityId}
          onSelect={selectCity}
          onDismiss={() => setIsPicking(false)}
        />
      )}
      {pendingCity && (
        <ChangeCityDialog
          city={pendingCity}
          localConditions={localConditions}
          onConfirm={(action) => applyCity(pendingCity, action)}
          onDismiss={() => setPendingCity(undefined)}
        />
      )}
    </Column>
  );
}
