import type { StaticScreenProps } from '@react-navigation/native';
import type { GlazingKind } from '../../domain/glazingType';
import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function GlazingTypeScreen(
  _props: StaticScreenProps<{ typeId: string; isNew?: boolean; kind?: GlazingKind }>,
): ReactElement {
  return <Column />;
}
