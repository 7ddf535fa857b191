import type { ReactElement } from 'react';

import { useLayout } from '../../theme/useLayout';
import { RoomsScreen } from '../rooms/RoomsScreen';
import { SectionList } from './SectionList';

/** The first screen of a workspace. The split view lists the sections in its sidebar instead. */
export function SectionsScreen(): ReactElement {
  return useLayout().isSplit ? <RoomsScreen /> : <SectionList />;
}
