import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import type { EnvelopeType } from '../../domain/envelopeType';
import type { GlazingType } from '../../domain/glazingType';
import { confirmTypes, groupRoomsByTypeId } from '../../domain/typeEdits';
import { useProject, useProjectActions } from '../../store/OpenProjectContext';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { formatCount } from '../../units/formatCount';
import { TypeRow } from './TypeRow';
import { describeUsage } from './typeText';

export interface TypeGroup {
  title: string;
  icon: IconName;
  types: readonly (EnvelopeType | GlazingType)[];
}

interface TypeListProps {
  groups: readonly TypeGroup[];
  onOpen: (typeId: string) => void;
}

export function TypeList({ groups, onOpen }: TypeListProps): ReactElement {
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const { editProject } = useProjectActions();
  const roomsByTypeId = groupRoomsByTypeId(useProject((project) => project.rooms));
  const items = groups.flatMap((group) =>
    group.types.map((type, index) => ({ group, type, index })),
  );
  const assumedIds = items.filter(({ type }) => type.isAssumed).map(({ type }) => type.id);

  function confirm(typeIds: readonly string[]): void {
    editProject((project) => confirmTypes(project, typeIds));
  }

  const assumptionNotice = (
    <Notice
      tone="warning"
      title={`${formatCount(assumedIds.length, 'type')} assumed`}
      message="They are typical for such a house. Confirm each, or open it to change it."
    >
      <Chip label="Confirm all" icon="check-all" onPress={() => confirm(assumedIds)} />
    </Notice>
  );
  return (
    <FlashList
      data={items}
      keyExtractor={({ type }) => type.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: gutter,
        paddingBottom: insets.bottom + spacing.lg,
      }}
      ListHeaderComponent={assumedIds.length > 1 ? assumptionNotice : null}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item: { group, type, index } }) => (
        <>
          {index === 0 && (
            <AppText variant="heading" role="heading" style={styles.heading}>
              {group.title}
            </AppText>
          )}
          <TypeRow
            type={type}
            icon={group.icon}
            usage={describeUsage(roomsByTypeId.get(type.id) ?? [])}
            isFirst={index === 0}
            isLast={index === group.types.length - 1}
            hasAssumedSibling={assumedIds.length > 0}
            onOpen={() => onOpen(type.id)}
            onConfirm={() => confirm([type.id])}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
