import type { City } from '../catalog/cities';
import type { LocalConditions, Project } from '../domain/project';
import type { Climate } from './loadInput';

/** The conditions that a project is calculated for: the city's, or the user's in their place. */
export interface DesignConditions extends Climate {
  indoorHeatF: number;
  indoorCoolF: number;
  elevationFt: number;
  /** Whether `elevationFt` corrects air density. */
  isAltitudeApplied: boolean;
  isUserEntered: Record<keyof LocalConditions, boolean>;
}

export function resolveDesignConditions(project: Project, city: City): DesignConditions {
  const local = project.localConditions;
  return {
    indoorHeatF: project.indoorHeatF,
    indoorCoolF: project.indoorCoolF,
    heatDesignF: local.heatDesignF ?? city.heatDesignF,
    coolDesignF: local.coolDesignF ?? city.coolDesignF,
    dailyRangeF: local.dailyRangeF ?? city.dailyRangeF,
    grainsDiff: local.grainsDiff ?? city.grainsDiff,
    lat: local.lat ?? city.lat,
    elevationFt: local.elevationFt ?? city.elevationFt,
    // Entering an elevation counts as asking for the correction.
    isAltitudeApplied: project.includeAltitude ?? local.elevationFt !== undefined,
    isUserEntered: {
      heatDesignF: local.heatDesignF !== undefined,
      coolDesignF: local.coolDesignF !== undefined,
      dailyRangeF: local.dailyRangeF !== undefined,
      grainsDiff: local.grainsDiff !== undefined,
      lat: local.lat !== undefined,
      elevationFt: local.elevationFt !== undefined,
    },
  };
}
