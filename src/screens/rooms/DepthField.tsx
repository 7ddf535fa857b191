import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { NumberField } from '../../components/fields/NumberField';
import { quantityRules } from '../../domain/quantityRules';
import type { TypingId } from '../../store/editHistory';

const texts = {
  wall: {
    label: 'Depth below grade',
    help: 'From the ground outside down to the floor. Also sets the room’s floor depth.',
  },
  floor: {
    label: 'Floor depth below grade',
    help: 'The part of the room under the ground takes in no outside air.',
  },
};

const ASSUMED_DEPTH_HELP = 'From the ground outside down to the floor. Type it once for the room.';

interface DepthFieldProps {
  part: keyof typeof texts;
  value: number | undefined;
  error?: string;
  onChange: (depthFt: number | undefined, typingId?: TypingId) => string | undefined;
  onRevert: (typingId: TypingId) => void;
  /** Present while the depth is assumed. */
  onConfirm?: () => void;
}

export function DepthField({ part, onConfirm, ...binding }: DepthFieldProps): ReactElement {
  const { label, help } = texts[part];
  return (
    <NumberField
      label={label}
      help={onConfirm ? ASSUMED_DEPTH_HELP : help}
      badge={onConfirm && <Badge label="Assumed" tone="warning" />}
      isOptional
      rule={quantityRules.distance}
      suggestions={
        onConfirm && (
          <Chip label="Confirm" spokenLabel="Confirm the depth" icon="check" onPress={onConfirm} />
        )
      }
      {...binding}
    />
  );
}
