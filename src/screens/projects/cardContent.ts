import { findCity, formatCityName } from '../../catalog/cities';
import type { IconName } from '../../components/Icon';
import { calculationModeLabels } from '../../domain/project';
import { getDisplayTotals } from '../../reports/displayTotals';
import type { ProjectSummary } from '../../storage/projects/projectSummaries';
import { formatCount } from '../../units/formatCount';
import { formatNumber } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import type { TotalsFailure } from './useTotalsRefresh';

interface CardFigures {
  kind: 'figures';
  heating: string;
  cooling: string;
  unit: string;
  isDraft: boolean;
}

interface CardMessage {
  kind: 'message';
  icon: IconName;
  title: string;
  detail: string;
}

export type CardContent = CardFigures | CardMessage;

const messages = {
  missingCity: {
    icon: 'map-marker-outline',
    title: 'Pick a city',
    detail: 'Loads need the local weather.',
  },
  noRooms: { icon: 'floor-plan', title: 'No rooms yet', detail: 'Add one to see the loads.' },
  pending: { icon: 'timer-sand', title: 'Calculating…', detail: 'The loads follow in a moment.' },
  failed: { icon: 'refresh', title: 'Loads not updated', detail: 'Open the project to see them.' },
  unreadable: {
    icon: 'alert-circle-outline',
    title: 'This project can’t be read',
    detail: 'Restore it from a backup, or delete it.',
  },
} satisfies Record<string, Omit<CardMessage, 'kind'>>;

/** Stale totals stay in view until they are recalculated, unless that fails. */
export function getCardContent(
  { totals }: ProjectSummary,
  failure: TotalsFailure | undefined,
  unitSystem: UnitSystem,
): CardContent {
  if (failure) return { kind: 'message', ...messages[failure] };
  if (totals?.status !== 'calculated') {
    return { kind: 'message', ...messages[totals?.status ?? 'pending'] };
  }
  const { heating, cooling, unit } = getDisplayTotals(totals, unitSystem);
  return {
    kind: 'figures',
    heating: formatNumber(heating, 0),
    cooling: formatNumber(cooling, 0),
    unit,
    isDraft: totals.isDraft,
  };
}

/** The text equivalent of `content`. */
export function describeCardContent(content: CardContent): string {
  if (content.kind === 'message') return content.title;
  return `heating ${content.heating} ${content.unit}, cooling ${content.cooling} ${content.unit}`;
}

/** "Columbus, OH · 5 rooms". */
export function formatCardSubtitle({ cityId, mode, roomCount }: ProjectSummary): string {
  const city = findCity(cityId);
  const hasRoomCount = mode === 'room' && roomCount > 0;
  const size = hasRoomCount ? formatCount(roomCount, 'room') : calculationModeLabels[mode].label;
  return city ? `${formatCityName(city)} · ${size}` : size;
}
