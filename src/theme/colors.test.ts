import { darkColors, lightColors } from './colors';

/** WCAG 2.2, "relative luminance". */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hexColor.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const [darker, lighter] = [firstColor, secondColor].map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function pairAll(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const textPairs = [
  ...pairAll(
    ['title', 'text', 'secondaryText', 'action', 'destructive', 'heatingText', 'coolingText'],
    ['page', 'card', 'inset', 'highlight', 'iconTile'],
  ),
  ...pairAll(['onPanel', 'onPanelSecondary', 'onPanelHeating', 'onPanelCooling'], ['panel']),
  ...pairAll(['title', 'text'], ['key', 'keypad', 'floorPlan']),
  ['onPanel', 'panelDivider'],
  ['secondaryText', 'divider'],
  ['onAction', 'action'],
  ['action', 'actionFill'],
  ['onDestructive', 'destructive'],
];

it('measures black on white as 21:1', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(textPairs)('gives %s text on %s at least 4.5:1', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.keys(colors.tones))('gives both texts of the %s tone at least 4.5:1', (name) => {
    const { text, fill } = colors.tones[name];
    expect(getContrast(text, fill)).toBeGreaterThanOrEqual(4.5);
    expect(getContrast(colors.text, fill)).toBeGreaterThanOrEqual(4.5);
  });

  it('gives a field border on a card at least 3:1', () => {
    expect(getContrast(colors.fieldBorder, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
