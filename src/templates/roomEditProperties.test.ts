import fc from 'fast-check';

import { createDrawnHouseWithWindow } from '../../test/support/drawnHouse';
import { roomEditArbitrary, type ProjectEdit } from '../../test/support/roomEditArbitrary';
import { findProjectViolation } from '../domain/projectValidation';
import { OPENINGS_EXCEED_WALL_MESSAGE } from '../domain/room';
import { roomSides } from '../domain/roomLayout';
import { commitEdit, createHistory, undoEdit } from '../store/editHistory';
import { findPartSurface, isDrawnRoom } from './layoutSurfaces';

const editSequence = fc.array(roomEditArbitrary, { minLength: 10, maxLength: 40 });

/** Applies each edit as the open project does: one that breaks a rule is refused. */
function applyEdits(edits: ProjectEdit[], initialProject = createDrawnHouseWithWindow()) {
  let history = createHistory(initialProject);
  const refusals: string[] = [];
  for (const edit of edits) {
    const project = edit(history.present);
    const refusal = findProjectViolation(project, history.present);
    if (refusal === undefined) history = commitEdit(history, project);
    else refusals.push(refusal);
  }
  return { history, refusals };
}

it('leaves a valid project after any sequence of edits', () => {
  fc.assert(
    fc.property(editSequence, (edits) => {
      expect(findProjectViolation(applyEdits(edits).history.present)).toBeUndefined();
    }),
  );
});

it('refuses an edit only because openings would exceed their wall', () => {
  fc.assert(
    fc.property(editSequence, (edits) => {
      const { refusals } = applyEdits(edits);
      expect(refusals.filter((refusal) => refusal !== OPENINGS_EXCEED_WALL_MESSAGE)).toEqual([]);
    }),
  );
});

it('restores the first project when every edit is undone', () => {
  fc.assert(
    fc.property(editSequence, (edits) => {
      const initialProject = createDrawnHouseWithWindow();
      const expectedProject = structuredClone(initialProject);
      let { history } = applyEdits(edits, initialProject);
      while (history.past.length > 0) history = undoEdit(history);
      expect(history.present).toEqual(expectedProject);
    }),
  );
});

it('keeps the generated surfaces equal to the diagram after any sequence of edits', () => {
  fc.assert(
    fc.property(editSequence, (edits) => {
      for (const room of applyEdits(edits).history.present.rooms.filter(isDrawnRoom)) {
        const { lengthFt, widthFt, sides, above, below } = room.layout;
        const expectedAreas = [
          ...roomSides.map((side, index) => {
            const { exposure, exposedLengthFt = Infinity } = sides[side];
            const wallLengthFt = Math.min(exposedLengthFt, index % 2 === 0 ? lengthFt : widthFt);
            return exposure === 'inside' ? undefined : wallLengthFt * room.ceilingHeightFt;
          }),
          ...[above, below].map((space) =>
            space === 'conditioned' ? undefined : lengthFt * widthFt,
          ),
        ];
        const parts = [...roomSides, 'above', 'below'] as const;
        expect(parts.map((part) => findPartSurface(room, part)?.grossAreaFt2)).toEqual(
          expectedAreas,
        );
      }
    }),
  );
});
