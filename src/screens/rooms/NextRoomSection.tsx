import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useStackNavigation } from '../../components/useStackNavigation';
import { RoomNameChips } from './RoomNameChips';

/** Replaces the open room, so that Back leads to the list however many rooms were added. */
export function NextRoomSection(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Section title="Next room">
      <Row wraps>
        <RoomNameChips onPick={(name) => navigation.replace('NewRoom', { name })} />
        <Chip label="Other room" icon="plus" onPress={() => navigation.replace('NewRoom', {})} />
      </Row>
    </Section>
  );
}
