import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Column } from '../../../components/Column';
import { Divider } from '../../../components/Divider';
import { PageFooter } from '../../../components/PageFooter';
import { Row } from '../../../components/Row';
import { ScrollPage } from '../../../components/ScrollPage';
import { Section } from '../../../components/Section';
import { useStackNavigation } from '../../../components/useStackNavigation';
import type { Equipment } from '../../../domain/equipment';
import { useServices } from '../../../store/AppContext';
import { useTaskRunner } from '../../../store/useTaskRunner';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { MaintenanceTimeline } from '../maintenance/MaintenanceTimeline';
import { PhotoGrid } from '../photos/PhotoGrid';
import { useUpdateEquipment } from '../useUpdateEquipment';
import { EquipmentMenuButton } from './EquipmentMenuButton';
import { FactsCard } from './FactsCard';
import { NameplatePanel } from './NameplatePanel';
import { ShareButton } from './ShareButton';

interface EquipmentRecordProps {
  unit: Equipment;
  projectName: string | undefined;
  isPane: boolean;
}

/** On a phone, the actions stand in a footer, within reach of the thumb. */
export function EquipmentRecord({ unit, projectName, isPane }: EquipmentRecordProps): ReactElement {
  const equipmentId = unit.id;
  const { isTablet } = useLayout();
  const navigation = useStackNavigation();
  const { createId } = useServices();
  const runTask = useTaskRunner();
  const updateEquipment = useUpdateEquipment(equipmentId);

  function addEntry(): void {
    navigation.navigate('MaintenanceEntry', { equipmentId, entryId: createId(), isNew: true });
  }

  function addPhoto(fileName: string): void {
    runTask('The photo could not be saved.', () =>
      updateEquipment(({ photoFileNames }) => ({ photoFileNames: [...photoFileNames, fileName] })),
    );
  }

  function viewPhoto(initialFileName: string): void {
    const fileNames = unit.photoFileNames;
    navigation.navigate('EquipmentPhoto', { equipmentId, fileNames, initialFileName });
  }

  const editButton = (
    <Button
      label="Edit"
      icon="pencil"
      onPress={() => navigation.navigate('EquipmentEditor', { equipmentId })}
    />
  );
  const shareButton = <ShareButton unit={unit} projectName={projectName} />;
  const menuButton = <EquipmentMenuButton unit={unit} />;
  return (
    <>
      <ScrollPage contentStyle={[styles.content, isPane && styles.pane]}>
        <NameplatePanel unit={unit} />
        <FactsCard unit={unit} projectName={projectName}>
          {isTablet && (
            <>
              {editButton}
              {shareButton}
              {menuButton}
            </>
          )}
        </FactsCard>
        <Card style={isPane && styles.history}>
          <Section
            title="Maintenance log"
            accessory={<Chip label="Add entry" icon="plus" onPress={addEntry} />}
          >
            <MaintenanceTimeline
              entries={unit.maintenanceEntries}
              onOpen={(entryId) =>
                navigation.navigate('MaintenanceEntry', { equipmentId, entryId })
              }
            />
          </Section>
          <Divider />
          <Section title="Photos">
            <PhotoGrid fileNames={unit.photoFileNames} onAdd={addPhoto} onView={viewPhoto} />
          </Section>
        </Card>
      </ScrollPage>
      {!isTablet && (
        <PageFooter>
          <Row>
            <Column fills>{editButton}</Column>
            <Column fills>{shareButton}</Column>
            {menuButton}
          </Row>
        </PageFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  pane: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: spacing.lg },
  history: { flexGrow: 1 },
});
