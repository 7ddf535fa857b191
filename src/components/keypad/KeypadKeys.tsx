import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useUnitSystem } from '../../store/AppContext';
import { radii, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import type { QuantityKind } from '../../units/quantityKinds';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { BACKSPACE } from './applyKey';
import { useKeypadStore } from './keypadStore';
import { getSymbolKeys, type SymbolKey } from './symbolKeys';

const KEY_GAP = 6;

interface Key {
  name: string;
  label?: string;
  icon?: IconName;
  isNext?: boolean;
  onPress: () => void;
}

/** A calculator block on a phone; two rows on a tablet, which leave more of the form in view. */
export function KeypadKeys({ kind }: { kind: QuantityKind }): ReactElement {
  const styles = useStyles();
  const store = useKeypadStore();
  const { isTablet } = useLayout();

  function createKey({ label, name, text }: SymbolKey): Key {
    return { label, name, onPress: () => store.getState().target?.pressKey(text) };
  }
  function createDigitKeys(digits: string): Key[] {
    return [...digits].map((digit) => createKey({ label: digit, name: digit, text: digit }));
  }

  const symbols = getSymbolKeys(kind, useUnitSystem()).map(createKey);
  const point = createKey({ label: '.', name: 'Decimal point', text: '.' });
  const backspace: Key = {
    name: 'Backspace',
    icon: 'backspace',
    onPress: () => store.getState().target?.pressKey(BACKSPACE),
  };
  const hide: Key = { name: 'Hide keypad', icon: 'keyboard-close', onPress: Keyboard.dismiss };
  const next: Key = {
    name: 'Next',
    label: 'Next',
    isNext: true,
    onPress: () => store.getState().target?.pressNext(),
  };

  const sideColumnCount = symbols.length > 2 ? 2 : 1;
  const sideKeys =
    sideColumnCount === 2
      ? [...symbols.slice(0, 1), backspace, ...symbols.slice(1)]
      : [backspace, ...symbols];
  const rows: (Key | undefined)[][] = isTablet
    ? [
        [...createDigitKeys('1234567890'), backspace],
        [hide, point, ...symbols, next],
      ]
    : [
        ...['789', '456', '123'].map((digits, rowIndex) => [
          ...createDigitKeys(digits),
          ...Array.from(
            { length: sideColumnCount },
            (_, columnIndex) => sideKeys[rowIndex * sideColumnCount + columnIndex],
          ),
        ]),
        [point, ...createDigitKeys('0'), hide, next],
      ];
  const nextStyle = sideColumnCount === 2 && !isTablet ? styles.wideKey : undefined;

  return (
    <Column style={styles.gap}>
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex} style={styles.gap}>
          {row.map((key, keyIndex) =>
            key ? (
              <Touchable
                key={key.name}
                label={key.name}
                keepsFocus
                onPress={key.onPress}
                style={[styles.key, key.isNext && [styles.nextKey, nextStyle]]}
              >
                {key.icon ? (
                  <Icon name={key.icon} />
                ) : (
                  <AppText
                    variant={key.label?.length === 1 ? 'figure' : 'field'}
                    weight="semibold"
                    color={key.isNext ? 'onPanel' : 'title'}
                    maxScale={1.2}
                  >
                    {key.label}
                  </AppText>
                )}
              </Touchable>
            ) : (
              <Column key={`gap-${keyIndex}`} fills />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  gap: { gap: KEY_GAP },
  key: {
    flex: 1,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.inset,
    backgroundColor: colors.key,
  },
  nextKey: { backgroundColor: colors.panel },
  wideKey: { flex: 2, flexBasis: KEY_GAP },
}));
