import type { StaticScreenProps } from '@react-navigation/native';
import type { EnvelopeCategory } from '../../domain/envelopeType';
import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function EnvelopeTypeScreen(
  _props: StaticScreenProps<{ typeId: string; isNew?: boolean; category?: EnvelopeCategory }>,
): ReactElement {
  return <Column />;
}
