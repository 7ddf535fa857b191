import type { IconName } from '../../components/Icon';
import type { RouteName } from '../../components/useStackNavigation';

export const workspaceSections = [
  { route: 'EnvelopeTypes', title: 'Envelope types', icon: 'layers' },
  { route: 'WindowTypes', title: 'Window types', icon: 'window-closed-variant' },
  { route: 'SkylightTypes', title: 'Skylight types', icon: 'white-balance-sunny' },
  { route: 'Rooms', title: 'Rooms', icon: 'door-open' },
  { route: 'Systems', title: 'Internal & ventilation', icon: 'weather-windy' },
  { route: 'Results', title: 'Results', icon: 'chart-donut' },
  { route: 'Sizing', title: 'Equipment sizing', icon: 'ruler' },
] as const satisfies { route: RouteName; title: string; icon: IconName }[];

export type SectionRoute = (typeof workspaceSections)[number]['route'];
