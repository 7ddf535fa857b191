import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { CompassField } from '../../components/fields/CompassField';
import { bindField, type Editor } from '../../components/fields/editor';
import { Row } from '../../components/Row';
import type { Project } from '../../domain/project';

export function FrontDirectionField({ editor }: { editor: Editor<Project> }): ReactElement {
  const binding = bindField(editor, 'frontOrientation');
  const help =
    editor.value.rooms.length > 0
      ? 'Rooms keep their directions. To turn them too, use Rotate house in the project menu.'
      : 'The direction you face when you step out of the front door.';
  return (
    <Column gap="md">
      <CompassField label="Front faces (optional)" help={help} {...binding} />
      {binding.value && (
        <Row>
          <Chip label="Clear direction" icon="close" onPress={() => binding.onChange(undefined)} />
        </Row>
      )}
    </Column>
  );
}
