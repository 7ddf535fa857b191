import type { LoadResult } from '../calculation/calculateLoads';
import { formatQuantity } from '../units/formatQuantity';
import type { UnitSystem } from '../units/quantityKinds';

export interface ChecksumRow {
  id: 'floorArea' | 'heatingPerArea' | 'coolingPerArea' | 'areaPerCapacity';
  label: string;
  value: string;
}

/** Returns the ratios by which a reviewer compares a house with others. */
export function createChecksumRows(loads: LoadResult, unitSystem: UnitSystem): ChecksumRow[] {
  const { heatingBtuhPerFt2, coolingBtuhPerFt2, ft2PerTon } = loads.checksums;
  return [
    {
      id: 'floorArea',
      label: 'Floor area',
      value: formatQuantity(loads.floorAreaFt2, 'area', unitSystem),
    },
    {
      id: 'heatingPerArea',
      label: 'Heating per floor area',
      value: formatQuantity(heatingBtuhPerFt2, 'heatFlowPerArea', unitSystem),
    },
    {
      id: 'coolingPerArea',
      label: 'Cooling per floor area',
      value: formatQuantity(coolingBtuhPerFt2, 'heatFlowPerArea', unitSystem),
    },
    {
      id: 'areaPerCapacity',
      label: unitSystem === 'IP' ? 'Floor area per ton' : 'Floor area per kW',
      value:
        ft2PerTon === undefined
          ? 'No cooling load'
          : formatQuantity(ft2PerTon, 'areaPerCapacity', unitSystem),
    },
  ];
}
