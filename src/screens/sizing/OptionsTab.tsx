import type { ReactElement } from 'react';

import type { CalculatedProject } from '../../calculation/calculateProject';
import { evaluateProjectOption } from '../../calculation/sizing/evaluateProjectOption';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { ScrollPage } from '../../components/ScrollPage';
import { findRecord } from '../../domain/records';
import { findChosenOption, saveOption } from '../../domain/sizingEdits';
import { formatOptionName } from '../../reports/sizing/optionText';
import { useUnitSystem } from '../../store/AppContext';
import { useProject, useProjectActions } from '../../store/OpenProjectContext';
import { BalanceCard } from './BalanceCard';
import { FitCard } from './FitCard';
import { InstalledComparison } from './InstalledComparison';
import { OptionActions } from './OptionActions';
import { SourceConditionsNotice } from './SourceConditionsNotice';
import { useSideColumn } from './useSideColumn';

interface OptionsTabProps {
  result: CalculatedProject;
  /** Falls back to the chosen option, then to the first. */
  viewedOptionId: string | undefined;
  onViewOption: (optionId: string) => void;
  onAddOption: () => void;
}

export function OptionsTab({
  result,
  viewedOptionId,
  onViewOption,
  onAddOption,
}: OptionsTabProps): ReactElement {
  const unitSystem = useUnitSystem();
  const { editProject } = useProjectActions();
  const { isSideBySide, mainWidth, sideWidth } = useSideColumn();
  const plan = useProject((project) => project.sizing);
  const option =
    findRecord(plan.options, viewedOptionId) ?? findChosenOption(plan) ?? plan.options[0];
  if (!option) {
    return (
      <EmptyState
        drawing="equipment"
        title="No options yet"
        message="Add a heat pump, air conditioner, furnace or boiler to see how well it fits this house."
      >
        <Button label="Add option" icon="plus" variant="primary" onPress={onAddOption} />
      </EmptyState>
    );
  }

  const evaluation = evaluateProjectOption(option, result);
  const isWide = isSideBySide && !evaluation.balance;
  const fitCard = (
    <FitCard evaluation={evaluation} isWide={isWide}>
      <OptionActions
        optionId={option.id}
        isChosen={option.id === plan.chosenOptionId}
        isWide={isWide}
      />
    </FitCard>
  );
  const balanceCard = evaluation.balance && (
    <BalanceCard balance={evaluation.balance} option={option} width={mainWidth} />
  );
  return (
    <ScrollPage>
      <Column gap="md">
        <Row wraps>
          {plan.options.map((each) => (
            <Chip
              key={each.id}
              label={formatOptionName(each, unitSystem)}
              icon={each.id === plan.chosenOptionId ? 'check-circle' : undefined}
              isSelected={each === option}
              onPress={() => onViewOption(each.id)}
            />
          ))}
          <Chip label="Add option" icon="plus" onPress={onAddOption} />
        </Row>
        <SourceConditionsNotice
          option={option}
          site={result.conditions}
          onConfirm={() =>
            editProject((project) =>
              saveOption(project, { ...option, sourceConditions: undefined }),
            )
          }
        />
        {balanceCard && isSideBySide ? (
          <Row gap="lg" align="stretch">
            <Column fills>{balanceCard}</Column>
            <Column style={{ width: sideWidth }}>{fitCard}</Column>
          </Row>
        ) : (
          <Column gap="md">
            {fitCard}
            {balanceCard}
          </Column>
        )}
      </Column>
      <InstalledComparison result={result} />
    </ScrollPage>
  );
}
