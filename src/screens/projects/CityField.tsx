import { useState, type ReactElement } from 'react';

import { findCity, formatCityName, type City } from '../../catalog/cities';
import { Column } from '../../components/Column';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Editor } from '../../components/fields/editor';
import { PickerField } from '../../components/fields/PickerField';
import { Sheet } from '../../components/Sheet';
import type { Project } from '../../domain/project';
import { useUnitSystem } from '../../store/AppContext';
import {
  changeCity,
  getTransferableConditions,
  hasLocalConditions,
  type LocalConditionsAction,
} from '../../templates/changeCity';
import { formatQuantity } from '../../units/formatQuantity';
import { CitySearch } from './CitySearch';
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

  function renderQuestion(nextCity: City): ReactElement {
    const elevation = formatQuantity(nextCity.elevationFt, 'elevation', unitSystem);
    const onDismiss = (): void => setPendingCity(undefined);
    const discard = (): void => applyCity(nextCity, 'discard');
    return hasLocalConditions(getTransferableConditions(localConditions)) ? (
      <ConfirmDialog
        title="Keep the conditions you entered?"
        message={`They would replace those of ${formatCityName(nextCity)}. Either way, the elevation becomes ${elevation}.`}
        actions={[
          { label: 'Keep my values', onPress: () => applyCity(nextCity, 'keep') },
          { label: 'Use the city’s values', onPress: discard },
        ]}
        onDismiss={onDismiss}
      />
    ) : (
      <ConfirmDialog
        title="Replace the elevation you entered?"
        message={`${formatCityName(nextCity)} is at ${elevation}.`}
        actions={[{ label: 'Change city', onPress: discard }]}
        onDismiss={onDismiss}
      />
    );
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
      {city && <CityWeather city={city} />}
      {isPicking && (
        <Sheet title="Pick a city" fillsHeight onDismiss={() => setIsPicking(false)}>
          <CitySearch selectedCityId={cityId} onSelect={selectCity} />
        </Sheet>
      )}
      {pendingCity && renderQuestion(pendingCity)}
    </Column>
  );
}
