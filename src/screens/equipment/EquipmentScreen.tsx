import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AccessNotice } from '../../components/AccessNotice';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { useIsTyping } from '../../components/keypad/useIsTyping';
import { Row } from '../../components/Row';
import { TabHeader } from '../../components/TabHeader';
import { getDueSoonLimit } from '../../domain/serviceStatus';
import type { Storage } from '../../storage/openStorage';
import { useAppStores } from '../../store/AppContext';
import { useStorageQuery } from '../../store/useStorageQuery';
import { useTaskRunner } from '../../store/useTaskRunner';
import { useToday } from '../../store/useToday';
import { spacing } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import { EquipmentDetail } from './detail/EquipmentDetail';
import { useAddEquipment } from './equipmentNavigation';
import { EquipmentList } from './list/EquipmentList';
import { FilterBar } from './list/FilterBar';
import { emptyListFilter, type EquipmentScope } from './list/listFilter';
import { NoMatchState } from './list/NoMatchState';
import { useEquipmentSummaries } from './list/useEquipmentSummaries';
import { useSelection, type EquipmentTabParameters } from './list/useSelection';
import { Scanner } from './scanner/Scanner';
import { useScanner } from './scanner/useScanner';

const SPLIT_LIST_WIDTH = 400;
const MIN_TWO_COLUMN_WIDTH = 720;

function countUnits({ equipment }: Storage): Promise<number> {
  return equipment.count();
}

export function EquipmentScreen({
  route,
}: StaticScreenProps<EquipmentTabParameters>): ReactElement {
  const { storage } = useAppStores();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { width, isSplit, isTablet, gutter } = useLayout();
  const isTyping = useIsTyping();
  const runTask = useTaskRunner();
  const addEquipment = useAddEquipment();
  const scanner = useScanner();
  const { openUnit, clearSelection } = useSelection(route.params?.selectedId);
  const [filter, setFilter] = useState(emptyListFilter);
  const [scannedCode, setScannedCode] = useState<string>();
  const dueSoonLimit = getDueSoonLimit(useToday());
  const unitCount = useStorageQuery('equipment', countUnits);
  const units = useEquipmentSummaries({
    ...filter.scope,
    search: filter.search,
    dueOnOrBefore: filter.isDueOnly ? dueSoonLimit : undefined,
  });

  function findScannedUnit(code: string): void {
    scanner.close();
    runTask('The search failed.', async () => {
      const unit = await storage.equipment.findBySerial(code);
      if (unit) return openUnit(unit.id);
      // The code may be a model number, which the search also covers.
      clearSelection();
      setScannedCode(code);
      setFilter({ ...emptyListFilter, search: code });
    });
  }

  /** A new unit starts in the filter's scope. The other filters would hide it after Save. */
  function startNewUnit(scope?: EquipmentScope): void {
    setFilter({ ...emptyListFilter, scope });
    addEquipment({ projectId: scope?.projectId, site: scope?.site });
  }

  if (unitCount.data === 0) {
    return (
      <Column fills>
        <TabHeader title="Equipment" />
        <EmptyState
          drawing="equipment"
          title="No equipment recorded"
          message="Keep each unit’s nameplate, photos and service history in one place."
        >
          <Button label="Add" icon="plus" variant="primary" onPress={() => startNewUnit()} />
        </EmptyState>
      </Column>
    );
  }

  const actions = (
    <>
      <Button
        label="Scan to find"
        icon="barcode-scan"
        onPress={scanner.open}
        style={!isTablet && styles.action}
      />
      <Button
        label="Add"
        icon="plus"
        variant="primary"
        onPress={() => startNewUnit(filter.scope)}
        style={!isTablet && styles.action}
      />
    </>
  );
  const hasTwoColumns = !isSplit && !isLargeText && width >= MIN_TWO_COLUMN_WIDTH;
  const detailId = isSplit ? (route.params?.selectedId ?? units.data?.[0]?.id) : undefined;
  return (
    <Column fills>
      <TabHeader title="Equipment">{isTablet && actions}</TabHeader>
      <Row gap="lg" align="stretch" style={[styles.panes, { paddingHorizontal: gutter }]}>
        <Column gap="sm" fills={!isSplit} style={isSplit && styles.splitList}>
          {scanner.problem && (
            <AccessNotice
              problem={scanner.problem}
              message="Type the serial number in the search instead."
              onDismiss={scanner.close}
            />
          )}
          <FilterBar filter={filter} dueSoonLimit={dueSoonLimit} onChange={setFilter} />
          <EquipmentList
            units={units}
            selectedId={detailId}
            columnCount={hasTwoColumns ? 2 : 1}
            emptyState={
              <NoMatchState
                filter={filter}
                scannedCode={scannedCode}
                onClear={() => setFilter(emptyListFilter)}
              />
            }
            onOpen={openUnit}
          />
        </Column>
        {detailId !== undefined && (
          <EquipmentDetail key={detailId} equipmentId={detailId} isPane onGone={clearSelection} />
        )}
        {isSplit && detailId === undefined && (
          <Card style={styles.emptyPane}>
            <IconTile icon="hvac" size={56} />
            <AppText color="secondaryText" align="center">
              A unit’s nameplate, log and photos appear here.
            </AppText>
          </Card>
        )}
      </Row>
      {!isTablet && !isTyping && (
        <Row style={[styles.thumbBar, { paddingHorizontal: gutter }]}>{actions}</Row>
      )}
      {scanner.isOpen && (
        <Scanner title="Scan to find" state={scanner} onAccept={findScannedUnit} />
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1 },
  splitList: { width: SPLIT_LIST_WIDTH },
  emptyPane: { flex: 1, alignItems: 'center', justifyContent: 'center', marginBottom: spacing.lg },
  thumbBar: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  action: { flexGrow: 1, flexShrink: 1 },
}));
