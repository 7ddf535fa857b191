import type { IconName } from '../../components/Icon';
import type { EnvelopeCategory } from '../../domain/envelopeType';
import type { OpeningKind } from '../../domain/openingEdits';

export const openingIcons: Record<OpeningKind, IconName> = {
  window: 'window-closed-variant',
  skylight: 'white-balance-sunny',
  door: 'door',
};

export const surfaceIcons: Record<EnvelopeCategory, IconName> = {
  wall: 'wall',
  roof: 'home-roof',
  ceiling: 'home-roof',
  floor: 'floor-plan',
  door: 'door',
};
