import { useState, type ReactElement } from 'react';

import { AccessNotice } from '../../../components/AccessNotice';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import type { ImageOptions } from '../../../services/ImagePicker';
import { useServices } from '../../../store/AppContext';
import { useTaskRunner } from '../../../store/useTaskRunner';

/** About 300 dots per inch at the widest that a report prints a logo. */
const logoOptions: ImageOptions = { maxSidePx: 480, format: 'png' };

interface LogoFieldProps {
  fileName: string | undefined;
  /** Moves the picked image into app storage and returns its file name. */
  onStore: (sourceUri: string) => Promise<string>;
  onChange: (fileName: string | undefined) => void;
}

export function LogoField({ fileName, onStore, onChange }: LogoFieldProps): ReactElement {
  const { imagePicker } = useServices();
  const runTask = useTaskRunner();
  const [isDenied, setIsDenied] = useState(false);

  async function pickLogo(): Promise<void> {
    const pick = await imagePicker.pickImage('library', logoOptions);
    setIsDenied(pick.status === 'denied');
    if (pick.status === 'picked') onChange(await onStore(pick.uri));
  }

  return (
    <Column gap="sm">
      <AppText variant="label">Logo</AppText>
      <Row wraps>
        <Chip
          label={fileName ? 'Replace logo' : 'Choose logo'}
          icon="image-outline"
          onPress={() => runTask('The logo could not be added.', pickLogo)}
        />
        {fileName ? (
          <Chip label="Remove logo" icon="trash-can-outline" onPress={() => onChange(undefined)} />
        ) : null}
      </Row>
      {isDenied && (
        <AccessNotice
          problem="libraryDenied"
          message="Allow Loadstead to use your photos to choose a logo."
        />
      )}
    </Column>
  );
}
