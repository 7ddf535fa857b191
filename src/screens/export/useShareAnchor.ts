import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import type { ShareAnchor } from '../../services/Sharer';

interface ShareAnchorSource {
  /** Attach it to the control that starts the share. */
  anchorRef: RefObject<View | null>;
  /** Returns the control's rectangle, or undefined when it is not mounted. */
  measureAnchor: () => ShareAnchor | undefined;
}

/** Locates the control at which the iPad's share popover points. */
export function useShareAnchor(): ShareAnchorSource {
  const anchorRef = useRef<View>(null);

  function measureAnchor(): ShareAnchor | undefined {
    let anchor: ShareAnchor | undefined;
    // The New Architecture calls back synchronously.
    anchorRef.current?.measureInWindow((x, y, width, height) => {
      anchor = { x, y, width, height };
    });
    return anchor;
  }

  return { anchorRef, measureAnchor };
}
