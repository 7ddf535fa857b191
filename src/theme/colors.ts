/** The slices of a load chart. Each keeps its color in every chart and report. */
export interface SeriesColors {
  wallsAndDoors: string;
  ceilingsAndRoofs: string;
  floors: string;
  windows: string;
  skylights: string;
  infiltration: string;
  ventilation: string;
  internal: string;
  ducts: string;
}

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export interface ToneColors {
  text: string;
  fill: string;
  border: string;
}

export const lightColors = {
  page: '#FAF9F6',
  card: '#FFFFFF',
  inset: '#F8FAFC',
  iconTile: '#EEF2F9',
  cardBorder: '#E2E8F0',
  divider: '#F1F5F9',
  controlBorder: '#CBD5E1',
  fieldBorder: '#8592A6',
  title: '#0B1E3F',
  text: '#1E293B',
  secondaryText: '#5B6B82',

  panel: '#0B1E3F',
  panelBorder: '#0B1E3F',
  panelDivider: '#2F405D',
  onPanel: '#FFFFFF',
  onPanelSecondary: '#C5CDDA',
  onPanelHeating: '#FF9A52',
  onPanelCooling: '#7DD3FC',

  action: '#C2410C',
  onAction: '#FFFFFF',
  actionFill: '#FFF1EB',
  highlight: '#FFFAF6',
  indicator: '#FF6B00',
  selection: 'rgba(255, 107, 0, 0.35)',
  destructive: '#B91C1C',
  onDestructive: '#FFFFFF',

  heatingText: '#C2410C',
  heatingGraphic: '#FF6B00',
  coolingText: '#0369A1',
  coolingGraphic: '#0EA5E9',
  glass: '#BAE6FD',
  floorPlan: '#FFF7ED',
  floorPlanGrid: '#FBE8D3',
  acceptableRange: '#A7F3D0',

  keypad: '#E5E9F0',
  key: '#FFFFFF',
  backdrop: 'rgba(11, 30, 63, 0.45)',
  /** Behind a camera preview or a full-screen photo, in both themes. */
  media: '#000000',
  mediaScrim: 'rgba(0, 0, 0, 0.6)',

  tones: {
    neutral: { text: '#475569', fill: '#F1F5F9', border: '#E2E8F0' },
    info: { text: '#1E40AF', fill: '#EFF6FF', border: '#BFDBFE' },
    success: { text: '#065F46', fill: '#ECFDF5', border: '#A7F3D0' },
    warning: { text: '#92400E', fill: '#FEF3C7', border: '#FDE68A' },
    danger: { text: '#991B1B', fill: '#FEE2E2', border: '#FECACA' },
  } satisfies Record<Tone, ToneColors>,

  series: {
    wallsAndDoors: '#0B1E3F',
    ceilingsAndRoofs: '#3F5F96',
    floors: '#9FB3D9',
    windows: '#0EA5E9',
    skylights: '#FACC15',
    infiltration: '#FF6B00',
    ventilation: '#FDBA74',
    internal: '#0F766E',
    ducts: '#8B5CF6',
  } satisfies SeriesColors,
};

export type Colors = typeof lightColors;

/** The name of a color that is a single value. */
export type ColorRole = Exclude<keyof Colors, 'tones' | 'series'>;

export const darkColors: Colors = {
  ...lightColors,
  page: '#0F172A',
  card: '#1E293B',
  inset: '#172033',
  iconTile: '#2A3850',
  cardBorder: '#334155',
  divider: '#273449',
  controlBorder: '#475569',
  fieldBorder: '#7C8BA1',
  title: '#F8FAFC',
  text: '#F8FAFC',
  secondaryText: '#A3B1C6',

  panel: '#18335C',
  panelBorder: '#4A6FA8',
  panelDivider: '#36527E',

  action: '#FF9A52',
  onAction: '#0B1E3F',
  actionFill: '#3A2C28',
  highlight: '#282B38',
  destructive: '#FCA5A5',
  onDestructive: '#450A0A',

  heatingText: '#FF9A52',
  coolingText: '#7DD3FC',
  glass: '#0C4A6E',
  floorPlan: '#172033',
  floorPlanGrid: '#273449',
  acceptableRange: '#0F7A5A',

  keypad: '#0A101F',
  key: '#2A3850',
  backdrop: 'rgba(2, 6, 16, 0.7)',

  tones: {
    neutral: { text: '#CBD5E1', fill: '#2A3850', border: '#334155' },
    info: { text: '#BFDBFE', fill: '#172B52', border: '#2B4A85' },
    success: { text: '#6EE7B7', fill: '#0B3A2E', border: '#14614B' },
    warning: { text: '#FCD34D', fill: '#3B2A0C', border: '#6B4D12' },
    danger: { text: '#FCA5A5', fill: '#451A1D', border: '#7A2A2E' },
  },

  series: {
    ...lightColors.series,
    wallsAndDoors: '#DCE5F5',
    ceilingsAndRoofs: '#5B7FBF',
    internal: '#14B8A6',
    ducts: '#A78BFA',
  },
};
