import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import type { MailMessage } from '../../services/Mailer';
import type { OutgoingFile } from '../../services/Sharer';
import { useServices } from '../../store/AppContext';
import { useShareAnchor } from './useShareAnchor';

/** Files that exist, with what their destination needs. The share sheet takes one file. */
export type Delivery =
  | { destination: 'email'; message: MailMessage }
  | { destination: 'share'; file: OutgoingFile; title: string }
  | { destination: 'save'; files: readonly OutgoingFile[] };

export type Destination = Delivery['destination'];

/** `creating` writes the files, and `delivering` waits for the system's dialog. */
type DeliveryStep = 'creating' | 'delivering';

export type DeliveryState =
  | { status: 'idle' }
  | { status: 'delivered'; destination: Destination }
  | { status: 'running' | 'failed'; step: DeliveryStep; destination: Destination };

export interface FileDelivery {
  state: DeliveryState;
  /** Attach it to the control that starts a share. */
  anchorRef: RefObject<View | null>;
  startDelivery: (destination: Destination) => void;
}

/**
 * Creates files and passes them to the system. Unmounting cancels a delivery whose dialog is not
 * open yet. `onDelivered` also follows a cancelled share, which resolves like a completed one.
 */
export function useFileDelivery(
  createDelivery: (destination: Destination) => Promise<Delivery>,
  onDelivered?: (destination: Destination) => void,
): FileDelivery {
  const { mailer, sharer, fileSaver, errorReporter } = useServices();
  const { anchorRef, measureAnchor } = useShareAnchor();
  const [state, setState] = useState<DeliveryState>({ status: 'idle' });
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  /** Resolves to false when the system reports that the user cancelled. */
  async function deliverFiles(delivery: Delivery): Promise<boolean> {
    switch (delivery.destination) {
      case 'email':
        return (await mailer.composeMessage(delivery.message)) !== 'cancelled';
      case 'save':
        return (await fileSaver.saveFiles(delivery.files)) !== 'cancelled';
      case 'share':
        await sharer.shareFile(delivery.file, { title: delivery.title, anchor: measureAnchor() });
        return true;
    }
  }

  async function runDelivery(destination: Destination): Promise<void> {
    let step: DeliveryStep = 'creating';
    setState({ status: 'running', step, destination });
    try {
      const delivery = await createDelivery(destination);
      if (!isMounted.current) return;
      step = 'delivering';
      setState({ status: 'running', step, destination });
      if (!(await deliverFiles(delivery))) return setState({ status: 'idle' });
    } catch (error) {
      errorReporter.captureException(error);
      return setState({ status: 'failed', step, destination });
    }
    setState({ status: 'delivered', destination });
    onDelivered?.(destination);
  }

  return { state, anchorRef, startDelivery: (destination) => void runDelivery(destination) };
}
