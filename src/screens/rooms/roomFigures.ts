/** The three figures of a room, in the list and in the editor's footer. */
export const roomFigures = [
  { label: 'Heating', field: 'heating', kind: 'heatFlow', color: 'heatingText' },
  { label: 'Cooling', field: 'cooling', kind: 'heatFlow', color: 'coolingText' },
  { label: 'Airflow', field: 'coolingAirflow', kind: 'airflow', color: 'title' },
] as const;
