import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, openSection, pressControl, renderApp } from '../support/renderApp';
import { readFigure } from '../support/results';
import { addDrawnRoom } from '../support/roomEntry';

type Size = 'phone' | 'tablet';

/** From a fresh install. Columbus, OH has a heating design temperature of 10°F. */
async function enterWall(size: Size) {
  await renderApp({ size });
  await pressControl('New project');
  await enterText('Project name', 'Check house');
  await pressControl(/^City: /);
  await enterText('Search cities', 'columbus oh');
  await pressControl(/^Columbus, OH, Columbus-Glenn/);
  await pressControl('Save');
  await openSection('Rooms');
  await addDrawnRoom('Study', '12', '10');

  await pressControl('Add surface');
  await pressControl(/^Type: /);
  await pressControl('New wall type');
  await pressControl('Custom');
  await enterText('U-factor', '0.1');
  await pressControl('Save');
  await enterText('Gross area', '100');
  await pressControl('North');
  await pressControl('Save');
  await advanceTime(1000);
}

async function addWindow(area: string) {
  await pressControl('Other opening');
  await pressControl(/^Type: /);
  await pressControl('New window type');
  await pressControl('Custom');
  await enterText('U-factor', '0.5');
  await enterText('SHGC', '0.4');
  await pressControl('Save');
  await enterText('Area of one', area);
  await pressControl('Save');
  await advanceTime(1000);
}

async function openBreakdown(size: Size) {
  if (size === 'phone') {
    await pressControl('Back');
    await pressControl('Back');
  }
  await openSection('Results');
  await pressControl('Breakdown');
}

describe.each(['phone', 'tablet'] as const)('on a %s', (size) => {
  it('check 2: a 100 ft² wall of U 0.1 at 10°F outdoors and 70°F indoors reads 600 Btuh', async () => {
    await enterWall(size);

    expect(screen.getByLabelText('Heating load: 600 Btuh')).toBeTruthy();
    expect(screen.getByLabelText('Room heating: 600 Btuh')).toBeTruthy();
  });

  it('check 3: a 20 ft² window leaves 80 ft² of wall and appears in the breakdown', async () => {
    await enterWall(size);
    await addWindow('20');
    expect(screen.getByText('100 ft² gross · 80 ft² net')).toBeTruthy();

    await openBreakdown(size);

    expect(readFigure(/^Windows, heating:/)).toBe(0.5 * 20 * 60);
  });

  it('check 4: a 120 ft² opening in a 100 ft² wall is not saved', async () => {
    await enterWall(size);

    await addWindow('120');

    expect(screen.getByText('Openings exceed wall area')).toBeTruthy();
    expect(screen.getByLabelText('Heating load: 600 Btuh')).toBeTruthy();
  });
});
