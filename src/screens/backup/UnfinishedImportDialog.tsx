import { useEffect, useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppStores, useServices } from '../../store/AppContext';
import { UNFINISHED_IMPORT_TEXT, useFinishImport } from './useFinishImport';

/** Opens once after launch when an earlier import could not be completed. */
export function UnfinishedImportDialog(): ReactElement | null {
  const { storage } = useAppStores();
  const { errorReporter } = useServices();
  const finishImport = useFinishImport();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    storage.archives
      .hasUnfinishedImport()
      .then(setIsOpen, (error: unknown) => errorReporter.captureException(error));
  }, [storage, errorReporter]);

  if (!isOpen) return null;
  return (
    <ConfirmDialog
      {...UNFINISHED_IMPORT_TEXT}
      dismissLabel="Later"
      actions={[{ label: 'Finish import', onPress: finishImport }]}
      onDismiss={() => setIsOpen(false)}
    />
  );
}
