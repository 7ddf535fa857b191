import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '../../../components/Card';
import { Grid } from '../../../components/Grid';
import { addCalendarMonths, formatCalendarDate } from '../../../domain/calendarDate';
import {
  formatEquipmentName,
  maintenanceFieldLabels,
  type Equipment,
  type MaintenanceEntry,
} from '../../../domain/equipment';
import { findLatestMaintenanceEntry } from '../../../domain/latestMaintenance';
import {
  ANNUAL_SERVICE,
  annualInterval,
  maintenanceFormSchema,
} from '../../../domain/maintenanceForm';
import { removeRecord, upsertRecord } from '../../../domain/records';
import { FormPage } from '../FormPage';
import { FormTextField } from '../FormTextField';
import { useUpdateEquipment } from '../useUpdateEquipment';
import { NextDueField } from './NextDueField';
import { VisitDateField } from './VisitDateField';
import { WorkField } from './WorkField';

interface MaintenanceFormProps {
  title: string;
  unit: Equipment;
  entry: MaintenanceEntry;
  isNew: boolean;
}

export function MaintenanceForm({ title, unit, entry, isNew }: MaintenanceFormProps): ReactElement {
  const updateEquipment = useUpdateEquipment(unit.id);
  const form = useForm({
    resolver: zodResolver(maintenanceFormSchema),
    defaultValues: { ...entry, parts: entry.parts ?? '' },
  });

  function saveEntry(values: MaintenanceEntry): Promise<void> {
    return updateEquipment(({ maintenanceEntries }) => ({
      maintenanceEntries: upsertRecord(maintenanceEntries, values),
    }));
  }

  /** A new annual service is next due in a year, unless the user has already changed that date. */
  function scheduleAnnualService(workItem: string): void {
    const { date, nextDue } = form.getValues();
    if (!isNew || workItem !== ANNUAL_SERVICE || nextDue !== entry.nextDue) return;
    form.setValue('nextDue', addCalendarMonths(date, annualInterval.monthCount), {
      shouldDirty: true,
    });
  }

  const deletion = {
    label: 'Delete entry',
    question: 'Delete this entry?',
    message: `The visit on ${formatCalendarDate(entry.date)} is removed from the log.`,
    run: () =>
      updateEquipment(({ maintenanceEntries }) => ({
        maintenanceEntries: removeRecord(maintenanceEntries, entry.id),
      })),
  };

  return (
    <FormPage
      title={title}
      subtitle={formatEquipmentName(unit)}
      form={form}
      fieldLabels={maintenanceFieldLabels}
      onSave={saveEntry}
      deletion={isNew ? undefined : deletion}
    >
      <Card>
        <Grid minItemWidth={200} gap="lg">
          <VisitDateField />
          <FormTextField
            name="technician"
            label={maintenanceFieldLabels.technician}
            autoCapitalize="words"
          />
        </Grid>
        <WorkField onAddItem={scheduleAnnualService} />
        <FormTextField name="parts" label={maintenanceFieldLabels.parts} placeholder="None" />
        <NextDueField
          replacedDueDate={
            isNew ? findLatestMaintenanceEntry(unit.maintenanceEntries)?.nextDue : undefined
          }
        />
      </Card>
    </FormPage>
  );
}
