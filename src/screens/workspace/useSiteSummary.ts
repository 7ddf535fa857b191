import { resolveDesignConditions } from '../../calculation/designConditions';
import { findCity, formatCityName } from '../../catalog/cities';
import { calculationModeLabels } from '../../domain/project';
import { useUnitSystem } from '../../store/AppContext';
import { useProject } from '../../store/OpenProjectContext';
import { useLayout } from '../../theme/useLayout';
import { formatQuantity } from '../../units/formatQuantity';

/** The line under the project's name: its city, design temperatures and, on a tablet, its mode. */
export function useSiteSummary(): string {
  const unitSystem = useUnitSystem();
  const { isTablet } = useLayout();
  return useProject((project) => {
    const city = findCity(project.cityId);
    if (!city) return 'No city';
    const { heatDesignF, coolDesignF } = resolveDesignConditions(project, city);
    const winter = formatQuantity(heatDesignF, 'temperature', unitSystem);
    const summer = formatQuantity(coolDesignF, 'temperature', unitSystem);
    if (!isTablet) return `${formatCityName(city)} · ${winter} / ${summer}`;
    const mode = calculationModeLabels[project.mode].label;
    return `${formatCityName(city)} · ${winter} winter, ${summer} summer · ${mode}`;
  });
}
