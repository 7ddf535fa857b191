import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useOpenFile } from './useOpenFile';

/** `isCompact` gives the icon alone, for a phone's header. */
export function OpenFileButton({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const openFile = useOpenFile();
  const Control = isCompact ? IconButton : Button;
  return <Control label="Open file" icon="file-import" onPress={openFile} />;
}
