import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Grid } from '../../../components/Grid';
import { Section } from '../../../components/Section';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { equipmentFieldLabels } from '../../../domain/equipment';
import {
  createEquipmentFormSchema,
  createEquipmentFormValues,
  type EquipmentFields,
  type EquipmentFormValues,
} from '../../../domain/equipmentForm';
import { useAppStores } from '../../../store/AppContext';
import { useToday } from '../../../store/useToday';
import { useLayout } from '../../../theme/useLayout';
import { returnToSplitView, useIsAboveSplitView } from '../equipmentNavigation';
import { FormPage } from '../FormPage';
import { useUpdateEquipment } from '../useUpdateEquipment';
import { CapacityField } from './CapacityField';
import { IdentityFields } from './IdentityFields';
import { InstallDateField } from './InstallDateField';
import { LocationField } from './LocationField';
import { PhotosField } from './PhotosField';
import { ProjectField } from './ProjectField';
import { RefrigerantField } from './RefrigerantField';
import { SiteField } from './SiteField';
import { TypeField } from './TypeField';

const MIN_COLUMN_WIDTH = 410;

interface EquipmentFormProps {
  title: string;
  equipmentId: string;
  isNew: boolean;
  initialFields: Partial<EquipmentFields>;
}

export function EquipmentForm({
  title,
  equipmentId,
  isNew,
  initialFields,
}: EquipmentFormProps): ReactElement {
  const navigation = useStackNavigation();
  const { storage } = useAppStores();
  const { isSplit } = useLayout();
  const isAboveSplitView = useIsAboveSplitView();
  const updateEquipment = useUpdateEquipment(equipmentId);
  const form = useForm<EquipmentFormValues, unknown, EquipmentFields>({
    resolver: zodResolver(createEquipmentFormSchema(useToday())),
    defaultValues: createEquipmentFormValues(initialFields),
  });

  function saveUnit(fields: EquipmentFields): Promise<void> {
    // A cleared `projectId` may be absent from `fields`, and must still replace the stored one.
    if (!isNew) return updateEquipment(() => ({ ...fields, projectId: fields.projectId }));
    const now = new Date().toISOString();
    const record = { id: equipmentId, maintenanceEntries: [], createdAt: now, updatedAt: now };
    return storage.equipment.save({ ...fields, ...record });
  }

  function showNewUnit(): void {
    if (isAboveSplitView) returnToSplitView(navigation, equipmentId);
    else navigation.replace('EquipmentDetail', { equipmentId });
  }

  return (
    <FormPage
      title={title}
      form={form}
      fieldLabels={equipmentFieldLabels}
      hasTwoColumns={isSplit}
      onSave={saveUnit}
      onFinished={isNew ? showNewUnit : undefined}
    >
      <Grid minItemWidth={MIN_COLUMN_WIDTH} gap="xl">
        <Section title="Nameplate">
          <Card>
            <TypeField />
            <IdentityFields equipmentId={equipmentId} />
            <Grid minItemWidth={200} gap="lg">
              <CapacityField />
              <InstallDateField />
            </Grid>
            <RefrigerantField />
          </Card>
        </Section>
        <Column gap="xl">
          <Section title="Where it is">
            <Card>
              <ProjectField />
              <SiteField />
              <LocationField />
            </Card>
          </Section>
          <Section title="Photos">
            <Card>
              <PhotosField />
            </Card>
          </Section>
        </Column>
      </Grid>
    </FormPage>
  );
}
