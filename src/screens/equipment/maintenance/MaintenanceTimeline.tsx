import { useState, type ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { formatCalendarDate } from '../../../domain/calendarDate';
import {
  joinDetails,
  maintenanceFieldLabels,
  type MaintenanceEntry,
} from '../../../domain/equipment';
import {
  describeDueDate,
  formatNextService,
  getServiceStatus,
  sortMaintenanceEntries,
} from '../../../domain/serviceStatus';
import { dueStateTones } from '../../../reports/equipmentDueTones';
import { useToday } from '../../../store/useToday';
import { formatCount } from '../../../units/formatCount';
import { TimelineItem } from './TimelineItem';

const FIRST_PAGE_SIZE = 5;
const NEXT_PAGE_SIZE = 25;
const MAX_HEADLINE_LENGTH = 40;

interface MaintenanceTimelineProps {
  entries: readonly MaintenanceEntry[];
  onOpen: (entryId: string) => void;
}

/** A short first line of `work` is its headline. */
function splitWork(work: string): { headline?: string; description: string } {
  const [firstLine = '', ...otherLines] = work.split('\n');
  if (firstLine.length > MAX_HEADLINE_LENGTH) return { description: work };
  return { headline: firstLine, description: otherLines.join('\n').trim() };
}

/** The next service, then the visits from the newest. */
export function MaintenanceTimeline({ entries, onOpen }: MaintenanceTimelineProps): ReactElement {
  const { nextService } = getServiceStatus(entries, useToday());
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  if (entries.length === 0) {
    return (
      <AppText color="secondaryText">
        No visits yet. Add an entry to record the work and when service is next due.
      </AppText>
    );
  }

  function renderEntry(entry: MaintenanceEntry, index: number): ReactElement {
    const { headline, description } = splitWork(entry.work);
    const title = joinDetails([formatCalendarDate(entry.date), headline]);
    const parts = entry.parts && `${maintenanceFieldLabels.parts}: ${entry.parts}`;
    const credits = joinDetails([entry.technician, parts]);
    return (
      <TimelineItem
        key={entry.id}
        title={title}
        isLast={index === entries.length - 1}
        control={{
          label: `Edit entry ${joinDetails([title, description, credits])}`,
          onPress: () => onOpen(entry.id),
        }}
      >
        {description ? <AppText variant="bodySmall">{description}</AppText> : null}
        {credits ? <AppText variant="secondary">{credits}</AppText> : null}
      </TimelineItem>
    );
  }

  const nextPageCount = Math.min(NEXT_PAGE_SIZE, entries.length - visibleCount);
  return (
    <Column>
      {nextService && (
        <TimelineItem title={formatNextService(nextService)} isLast={false}>
          <AppText variant="label" tone={dueStateTones[nextService.state]}>
            {describeDueDate(nextService)}
          </AppText>
        </TimelineItem>
      )}
      {sortMaintenanceEntries(entries).slice(0, visibleCount).map(renderEntry)}
      {nextPageCount > 0 && (
        <Button
          label={`Show ${formatCount(nextPageCount, 'earlier visit')}`}
          onPress={() => setVisibleCount(visibleCount + nextPageCount)}
        />
      )}
    </Column>
  );
}
