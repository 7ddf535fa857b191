import { useRef } from 'react';

import { useStackNavigation } from '../../components/useStackNavigation';
import { useServices } from '../../store/AppContext';
import { useTaskRunner } from '../../store/useTaskRunner';

/** Returns a function that asks for a project file or backup and opens the Import screen on it. */
export function useOpenFile(): () => void {
  const { documentPicker } = useServices();
  const navigation = useStackNavigation();
  const runTask = useTaskRunner();
  // The system picker rejects a second request while it is open or still copying the file.
  const isPicking = useRef(false);

  async function pickFile(): Promise<void> {
    if (isPicking.current) return;
    isPicking.current = true;
    const pick = await documentPicker.pickDocument().finally(() => {
      isPicking.current = false;
    });
    if (pick.status === 'cancelled') return;
    // A slow download can end after a project was opened, which must not stay open under an import.
    navigation.navigate('Tabs', undefined, { pop: true });
    navigation.navigate('Import', { uri: pick.uri, fileName: pick.name });
  }

  return () => runTask('The file could not be opened.', pickFile);
}
