import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SwitchField } from '../../components/fields/SwitchField';
import { Notice } from '../../components/Notice';
import { PageFooter } from '../../components/PageFooter';
import { Section } from '../../components/Section';
import { useStackNavigation } from '../../components/useStackNavigation';
import type { ConflictResolution, ImportOptions } from '../../storage/archive/importArchive';
import type { ArchivePreview, RecordPreview } from '../../storage/archive/inspectArchive';
import { MAX_FORM_WIDTH, spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { formatCount } from '../../units/formatCount';
import { formatRecordNames, formatTimestamp } from './archiveText';
import { ContentsPanel } from './ContentsPanel';
import { ImportNotices } from './ImportNotices';
import { ImportRecordCard } from './ImportRecordCard';
import { ResolutionControl } from './ResolutionControl';

export type ImportChoices = Omit<ImportOptions, 'onProgress'>;

interface ImportReviewProps {
  preview: ArchivePreview;
  onConfirm: (choices: ImportChoices) => void;
}

function resolveAll(
  conflicts: readonly RecordPreview[],
  resolution: ConflictResolution,
): Record<string, ConflictResolution> {
  return Object.fromEntries(conflicts.map(({ key }) => [key, resolution]));
}

/** Stays beside the main action, because the conflicts themselves may be scrolled out of view. */
function describeChoices(conflictCount: number, replacedCount: number): string {
  const copyText = formatCount(conflictCount - replacedCount, 'copy', 'copies');
  if (replacedCount === 0) return `Keeps yours and adds ${copyText} from the file`;
  const replacedText = `Replaces ${formatCount(replacedCount, 'item')} on this device`;
  return replacedCount === conflictCount ? replacedText : `${replacedText} and adds ${copyText}`;
}

/** What the file holds, and the choices to make. No default overwrites the user's own data. */
export function ImportReview({ preview, onConfirm }: ImportReviewProps): ReactElement {
  const navigation = useStackNavigation();
  const { gutter, width } = useLayout();
  const { preferencesStatus } = preview;
  const records = [...preview.projects, ...preview.equipment];
  const conflicts = records.filter((record) => record.status === 'conflict');
  const otherRecords = records.filter((record) => record.status !== 'conflict');
  const [resolutions, setResolutions] = useState(() => resolveAll(conflicts, 'keepBoth'));
  const [shouldRestorePreferences, setShouldRestorePreferences] = useState(
    preferencesStatus === 'new',
  );
  const [isConfirming, setIsConfirming] = useState(false);

  const replacedRecords = conflicts.filter(({ key }) => resolutions[key] === 'replace');
  const usedResolutions = [...new Set(Object.values(resolutions))];
  const hasOtherPreferences = preferencesStatus === 'new' || preferencesStatus === 'conflict';
  const isAlreadyImported =
    !hasOtherPreferences && records.every((record) => record.status === 'unchanged');
  const isBackup = preview.kind === 'backup';
  const confirmImport = (): void => onConfirm({ resolutions, shouldRestorePreferences });

  const header = (
    <Column gap="md">
      <ContentsPanel
        caption={`${isBackup ? 'Backup' : 'Project file'} from ${formatTimestamp(preview.createdAt)}`}
        projectCount={preview.projects.length}
        equipmentCount={preview.equipment.length}
        photoCount={preview.photoCount}
      />
      {isAlreadyImported && (
        <Notice
          tone="success"
          title="Already on this device"
          message="Using this file again makes no duplicates. It only brings back photos that are missing."
        />
      )}
      <ImportNotices preview={preview} shouldRestorePreferences={shouldRestorePreferences} />
      {hasOtherPreferences && (
        <Card>
          <SwitchField
            label="Restore settings and company"
            help="Replaces the units, defaults, company profile and logo on this device."
            value={shouldRestorePreferences}
            onChange={setShouldRestorePreferences}
          />
        </Card>
      )}
      {conflicts.length > 0 && (
        <Column style={styles.heading}>
          <Section title={formatCount(conflicts.length, 'item differs', 'items differ')}>
            <AppText variant="secondary">
              Keep both adds the file’s version as a copy. Replace overwrites the one on this
              device.
            </AppText>
            {conflicts.length > 1 && (
              <ResolutionControl
                label="All items that differ"
                scope="all"
                value={usedResolutions.length === 1 ? usedResolutions[0] : undefined}
                onChange={(resolution) => setResolutions(resolveAll(conflicts, resolution))}
              />
            )}
          </Section>
        </Column>
      )}
    </Column>
  );

  return (
    <Column fills>
      <FlashList
        data={[...conflicts, ...otherRecords]}
        extraData={resolutions}
        keyExtractor={(record) => record.key}
        getItemType={(record) => record.status}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: gutter + Math.max(0, (width - MAX_FORM_WIDTH) / 2),
          paddingVertical: spacing.lg,
        }}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <>
            {index === conflicts.length && (
              <AppText variant="heading" role="heading" style={styles.listHeading}>
                {index === 0 ? 'In this file' : 'Also in this file'}
              </AppText>
            )}
            <ImportRecordCard
              record={item}
              resolution={resolutions[item.key]}
              onResolve={(resolution) =>
                setResolutions((current) => ({ ...current, [item.key]: resolution }))
              }
            />
          </>
        )}
      />
      <PageFooter
        note={
          conflicts.length > 0
            ? describeChoices(conflicts.length, replacedRecords.length)
            : undefined
        }
      >
        <Button label="Cancel" onPress={navigation.goBack} />
        <Button
          label={isBackup ? 'Restore' : 'Import'}
          variant="primary"
          onPress={replacedRecords.length > 0 ? () => setIsConfirming(true) : confirmImport}
        />
      </PageFooter>
      {isConfirming && (
        <ConfirmDialog
          title={`Replace ${formatCount(replacedRecords.length, 'item')}?`}
          message={`The file overwrites ${formatRecordNames(replacedRecords)} on this device. This can’t be undone.`}
          actions={[{ label: 'Replace', isDestructive: true, onPress: confirmImport }]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md },
  listHeading: { marginTop: spacing.xl },
});
