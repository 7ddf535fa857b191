import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CalculatedProject } from '../../calculation/calculateProject';
import { ActionSheet } from '../../components/ActionSheet';
import { createChoices } from '../../components/choices';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useServices } from '../../store/AppContext';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { ImprovementsTab } from './ImprovementsTab';
import { OptionsTab } from './OptionsTab';
import { SizesTab } from './SizesTab';

const tabs = ['sizes', 'options', 'improvements'] as const;
const tabChoices = createChoices(tabs, {
  sizes: 'Sizes',
  options: 'Options',
  improvements: 'Improvements',
});

/** The section for a project that is not a draft. */
export function SizingTabs({ result }: { result: CalculatedProject }): ReactElement {
  const navigation = useStackNavigation();
  const { createId } = useServices();
  const { gutter } = useLayout();
  const hasOptions = result.project.sizing.options.length > 0;
  const [tab, setTab] = useState<(typeof tabs)[number]>(hasOptions ? 'options' : 'sizes');
  const [viewedOptionId, setViewedOptionId] = useState<string>();
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const openAddMenu = (): void => setIsAddMenuOpen(true);

  /** Returns an id for the next option, which is in view once it is saved. */
  function prepareNewOption(): string {
    const optionId = createId();
    setViewedOptionId(optionId);
    setTab('options');
    return optionId;
  }

  return (
    <>
      <SegmentedControl
        label="Equipment sizing"
        isTabList
        choices={tabChoices}
        value={tab}
        onChange={setTab}
        style={[styles.tabs, { marginHorizontal: gutter }]}
      />
      {tab === 'sizes' && <SizesTab result={result} onAddOption={openAddMenu} />}
      {tab === 'options' && (
        <OptionsTab
          result={result}
          viewedOptionId={viewedOptionId}
          onViewOption={setViewedOptionId}
          onAddOption={openAddMenu}
        />
      )}
      {tab === 'improvements' && <ImprovementsTab result={result} />}
      {isAddMenuOpen && (
        <ActionSheet
          title="Add an option"
          onDismiss={() => setIsAddMenuOpen(false)}
          actions={[
            {
              label: 'Enter capacities',
              help: 'From the maker’s performance data',
              icon: 'pencil',
              onPress: () =>
                navigation.navigate('SizingOption', { optionId: prepareNewOption(), isNew: true }),
            },
            {
              label: 'Copy from an earlier project',
              help: 'Reuse a unit that you have sized before',
              icon: 'content-copy',
              onPress: () =>
                navigation.navigate('CopySizingOption', { optionId: prepareNewOption() }),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ tabs: { marginTop: spacing.md } });
