import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { OutlinedIconButton } from '../../components/OutlinedIconButton';
import { useOpenFile } from './useOpenFile';

/** `isCompact` gives the icon alone, for a phone's header. */
export function OpenFileButton({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const openFile = useOpenFile();
  const Control = isCompact ? OutlinedIconButton : Button;
  return <Control label="Open file" icon="file-import" onPress={openFile} />;
}
