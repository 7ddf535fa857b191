import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { copyOption } from '../../calculation/sizing/copiedOptions';
import { Column } from '../../components/Column';
import { SearchField } from '../../components/fields/SearchField';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useStackNavigation } from '../../components/useStackNavigation';
import type { Project } from '../../domain/project';
import { saveOption } from '../../domain/sizingEdits';
import type { EquipmentOption } from '../../domain/sizingPlan';
import { describeOptionUnits, formatOptionName } from '../../reports/sizing/optionText';
import { useAppStores, useUnitSystem } from '../../store/AppContext';
import { useProjectActions } from '../../store/OpenProjectContext';
import { useTaskRunner } from '../../store/useTaskRunner';
import { MAX_FORM_WIDTH, spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { WorkspacePage } from '../workspace/WorkspacePage';
import { SourceProjectList } from './SourceProjectList';

/** Copies an option of another project, under the id `optionId`. Loads only the pressed project. */
export function CopyOptionScreen({ route }: StaticScreenProps<{ optionId: string }>): ReactElement {
  const { optionId } = route.params;
  const navigation = useStackNavigation();
  const unitSystem = useUnitSystem();
  const { gutter } = useLayout();
  const { projectSaver } = useAppStores();
  const { editProject } = useProjectActions();
  const runTask = useTaskRunner();
  const [search, setSearch] = useState('');
  const [source, setSource] = useState<Project>();

  function openSource(projectId: string): void {
    runTask('That project could not be read.', async () =>
      setSource(await projectSaver.load(projectId)),
    );
  }

  function addCopy(option: EquipmentOption, from: Project): void {
    setSource(undefined);
    editProject((project) => saveOption(project, copyOption(option, from, optionId)));
    navigation.goBack();
  }

  return (
    <WorkspacePage title="Copy an option" isForm canUndo={false}>
      <Column fills gap="sm" style={[styles.content, { paddingHorizontal: gutter }]}>
        <SearchField label="Search earlier projects" value={search} onChange={setSearch} />
        <SourceProjectList
          search={search}
          onPick={openSource}
          onEnterCapacities={() => navigation.replace('SizingOption', { optionId, isNew: true })}
        />
      </Column>
      {source && (
        <Sheet
          title={source.name}
          subtitle="Pick the option to copy"
          onDismiss={() => setSource(undefined)}
        >
          <Column>
            {source.sizing.options.map((option) => (
              <ListRow
                key={option.id}
                title={formatOptionName(option, unitSystem)}
                subtitle={option.name?.trim() && describeOptionUnits(option)}
                icon={option.coolingKind ? 'heat-pump' : 'fire'}
                onPress={() => addCopy(option, source)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </WorkspacePage>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center', paddingTop: spacing.md },
});
