import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { NumberField } from '../../components/fields/NumberField';
import { Row } from '../../components/Row';
import { quantityRules } from '../../domain/quantityRules';
import type { TypingId } from '../../store/editHistory';
import { NeedsAnswerBadge } from './NeedsAnswerBadge';

const texts = {
  wall: {
    label: 'Depth below grade',
    help: 'From the ground outside down to the floor.',
  },
  floor: {
    label: 'Floor depth below grade',
    help: 'The part of the room under the ground takes in no outside air.',
  },
};

const ASSUMED_DEPTH_HELP = 'From the ground outside down to the floor, for the whole room.';

interface DepthFieldProps {
  part: keyof typeof texts;
  /** Marks an empty field, where the load is wrong without a depth. */
  isNeeded?: boolean;
  value: number | undefined;
  error?: string;
  onChange: (depthFt: number | undefined, typingId?: TypingId) => string | undefined;
  onRevert: (typingId: TypingId) => void;
  /** Present while the depth is assumed. */
  onConfirm?: () => void;
}

export function DepthField({
  part,
  isNeeded = false,
  onConfirm,
  ...binding
}: DepthFieldProps): ReactElement {
  const { label, help } = texts[part];
  const isMissing = isNeeded && binding.value === undefined;
  return (
    <NumberField
      label={label}
      help={onConfirm ? ASSUMED_DEPTH_HELP : help}
      badge={
        isMissing ? <NeedsAnswerBadge /> : onConfirm && <Badge label="Assumed" tone="warning" />
      }
      placeholder={isNeeded ? undefined : 'None'}
      isOptional
      rule={quantityRules.distance}
      renderBox={(box) => (
        <Row>
          <Column fills>{box}</Column>
          {onConfirm && (
            <Chip
              label="Confirm"
              spokenLabel="Confirm the depth"
              icon="check"
              onPress={onConfirm}
            />
          )}
        </Row>
      )}
      {...binding}
    />
  );
}
