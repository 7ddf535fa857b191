import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type IconTileProps = { size?: number } & ({ icon: IconName } | { text: string });

/** The rounded square that leads a row or card, holding an icon or up to two letters. */
export function IconTile(props: IconTileProps): ReactElement {
  const styles = useStyles();
  const size = props.size ?? 40;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {'icon' in props ? (
        <Icon name={props.icon} size={Math.round(size * 0.54)} />
      ) : (
        <AppText variant="label" weight="heavy" color="title" maxScale={1.2}>
          {props.text}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.iconTile,
  },
}));
