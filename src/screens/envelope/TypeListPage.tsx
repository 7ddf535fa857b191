import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PageFooter } from '../../components/PageFooter';
import { useServices } from '../../store/AppContext';
import { useLayout } from '../../theme/useLayout';
import { WorkspacePage } from '../workspace/WorkspacePage';
import { TypeList, type TypeGroup } from './TypeList';
import type { TypeRouteParameters } from './typeRouteParameters';

interface TypeListPageProps {
  /** "Envelope", "Window" or "Skylight". */
  subject: string;
  groups: readonly TypeGroup[];
  emptyState: Pick<ComponentProps<typeof EmptyState>, 'drawing' | 'message'>;
  openEditor: (parameters: TypeRouteParameters) => void;
}

export function TypeListPage({
  subject,
  groups,
  emptyState,
  openEditor,
}: TypeListPageProps): ReactElement {
  const { isSplit } = useLayout();
  const { createId } = useServices();
  const noun = `${subject.toLowerCase()} type`;
  const hasTypes = groups.some((group) => group.types.length > 0);
  const addButton = (
    <Button
      label={`Add ${noun}`}
      icon="plus"
      variant={isSplit && hasTypes ? 'navy' : 'primary'}
      onPress={() => openEditor({ typeId: createId(), isNew: true })}
    />
  );
  return (
    <WorkspacePage title={`${subject} types`} actions={isSplit && hasTypes && addButton}>
      {hasTypes ? (
        <TypeList groups={groups} onOpen={(typeId) => openEditor({ typeId })} />
      ) : (
        <EmptyState {...emptyState} title={`No ${noun}s yet`}>
          {addButton}
        </EmptyState>
      )}
      {hasTypes && !isSplit && <PageFooter>{addButton}</PageFooter>}
    </WorkspacePage>
  );
}
