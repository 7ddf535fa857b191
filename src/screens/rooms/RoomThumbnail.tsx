import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import type { RoomLayout, RoomSide } from '../../domain/roomLayout';
import { createStylesHook, useTheme } from '../../theme/ThemeProvider';

const TILE_SIZE = 40;
const MAX_OUTLINE_SIZE = 26;
const MIN_OUTLINE_SIZE = 10;

/** The room's outline with its exposed sides in heavy lines. */
export function RoomThumbnail({ layout }: { layout: RoomLayout | undefined }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  if (!layout) return <IconTile icon="door-open" size={TILE_SIZE} />;

  const scale = MAX_OUTLINE_SIZE / Math.max(layout.lengthFt, layout.widthFt);
  const getLineWidth = (side: RoomSide): number =>
    layout.sides[side].exposure === 'inside' ? 0 : 3;
  return (
    <View aria-hidden style={styles.tile}>
      <View
        style={{
          width: Math.max(MIN_OUTLINE_SIZE, layout.lengthFt * scale),
          height: Math.max(MIN_OUTLINE_SIZE, layout.widthFt * scale),
          backgroundColor: colors.controlBorder,
          borderColor: colors.title,
          borderTopWidth: getLineWidth('top'),
          borderRightWidth: getLineWidth('right'),
          borderBottomWidth: getLineWidth('bottom'),
          borderLeftWidth: getLineWidth('left'),
        }}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.iconTile,
  },
}));
