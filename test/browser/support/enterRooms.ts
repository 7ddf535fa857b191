import type { Page } from '@playwright/test';

import { adjacentSpaceLabels } from '../../../src/domain/adjacentSpaceLabels';
import { orientationLabels } from '../../../src/domain/orientation';
import type { Project } from '../../../src/domain/project';
import { findRecord } from '../../../src/domain/records';
import type { Opening, Room, Surface } from '../../../src/domain/room';
import { enterValues, openDetails, pickOption, runInSection, setSwitch } from './formActions';
import { isSplitView, pressControl } from './preview';

async function pickType(page: Page, project: Project, typeId: string) {
  const type = findRecord([...project.envelopeTypes, ...project.glazingTypes], typeId);
  await pickOption(page, 'Type', type!.name);
}

/** Adds to the selected surface. */
async function enterOpening(page: Page, project: Project, opening: Opening) {
  await pressControl(page, /^(Add|Other) opening$/);
  await pickType(page, project, opening.typeId);
  await enterValues(page, {
    'Area of one': opening.areaFt2,
    Count: opening.count === 1 ? undefined : opening.count,
  });
  if (opening.curbAreaFt2 !== undefined || opening.shaftAreaFt2 !== undefined) {
    await openDetails(page, 'skylight curb and shaft');
    await enterValues(page, {
      'Curb area': opening.curbAreaFt2,
      'Curb U-factor': opening.curbUFactor,
      'Shaft area': opening.shaftAreaFt2,
      'Shaft U-factor': opening.shaftUFactor,
    });
  }
  await pressControl(page, 'Save');
}

async function enterSurface(page: Page, project: Project, surface: Surface) {
  const { orientation, adjacentSpace, isRadiantFloor, depthBelowGradeFt, wallHeightFt } = surface;
  await pressControl(page, 'Add surface');
  await pickType(page, project, surface.envelopeTypeId);
  if (orientation !== 'horizontal') await pressControl(page, orientationLabels[orientation]);
  if (adjacentSpace) {
    await pickOption(page, 'On the other side', adjacentSpaceLabels[adjacentSpace].label);
  }
  if (isRadiantFloor || depthBelowGradeFt || wallHeightFt) await openDetails(page, 'surface');
  if (isRadiantFloor) await setSwitch(page, 'Radiant floor', true);
  await enterValues(page, {
    'Gross area': surface.grossAreaFt2,
    'Exposed slab edge': surface.exposedPerimeterFt,
    'Depth below grade': depthBelowGradeFt,
    'Wall height': wallHeightFt,
  });
  await pressControl(page, 'Save');
  for (const opening of surface.openings) await enterOpening(page, project, opening);
}

async function enterRoom(page: Page, project: Project, room: Room) {
  const isBlock = project.mode === 'block';
  await pressControl(page, isBlock ? 'Enter the whole house' : 'Add room');
  if (!isBlock) await pressControl(page, 'Enter floor area instead');
  await enterValues(page, {
    'Room name': room.name,
    'Floor area': room.floorAreaFt2,
    'Ceiling height': room.ceilingHeightFt,
  });
  await pressControl(page, 'Save');
  for (const surface of room.surfaces) await enterSurface(page, project, surface);

  // After the surfaces, because a wall below grade sets the floor depth too.
  await openDetails(page, 'room');
  await enterValues(page, {
    'People in this room': room.people,
    'Appliances in this room': room.applianceBtuh,
    'Floor depth below grade': room.floorDepthBelowGradeFt,
  });
  if (!isSplitView(page)) await pressControl(page, 'Back');
}

/** Enters each room by floor area, with its surfaces and openings by area. */
export async function enterRooms(page: Page, project: Project) {
  await runInSection(page, 'Rooms', async () => {
    for (const room of project.rooms) await enterRoom(page, project, room);
  });
}
