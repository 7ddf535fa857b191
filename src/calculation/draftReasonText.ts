import type { EnvelopePart } from '../domain/project';
import { formatQuantity } from '../units/formatQuantity';
import type { UnitSystem } from '../units/quantityKinds';
import type { DraftReason, MissingInput } from './draftReasons';
import type { LoadEffect } from './optionalLoads';

export interface DraftReasonText {
  title: string;
  message: string;
}

const missingInputTexts: Record<MissingInput, DraftReasonText> = {
  walls: {
    title: 'No walls yet',
    message: 'No room has an outside wall, so the loads leave walls out.',
  },
  ceilingOrRoof: {
    title: 'No ceiling or roof yet',
    message: 'No room has a ceiling or roof, so the loads leave out the top of the house.',
  },
  floor: {
    title: 'No floor yet',
    message: 'No room has a floor or slab, so the loads leave out the bottom of the house.',
  },
  airLeakage: {
    title: 'Air leakage not entered',
    message: 'It counts as zero until there is a tightness, a blower-door result or air changes.',
  },
  storyCount: {
    title: 'Number of stories not entered',
    message: 'A taller house leaks more. The air leakage estimate assumes one story until then.',
  },
  ducts: {
    title: 'Ducts not entered',
    message: 'Duct loss counts as zero until the ducts have a location or a percentage.',
  },
  appliances: {
    title: 'Appliances not entered',
    message: 'Heat from the kitchen and other appliances counts as zero until it is entered.',
  },
};

/** The label of the action that confirms that a home has no such part. */
export const absentPartLabels: Record<EnvelopePart, string> = {
  walls: 'This home has no outside walls',
  ceilingOrRoof: 'There is living space above',
  floor: 'There is living space below',
};

/** Returns a phrase such as "lowers heating by 900 Btuh and raises cooling by 40 Btuh". */
export function describeLoadEffect(effect: LoadEffect, unitSystem: UnitSystem): string {
  const changes = [
    { name: 'heating', btuh: effect.heatingBtuh },
    { name: 'cooling', btuh: effect.coolingBtuh },
  ]
    .filter(({ btuh }) => Math.round(btuh) !== 0)
    .map(({ name, btuh }) => {
      const amount = formatQuantity(Math.abs(btuh), 'heatFlow', unitSystem);
      return `${btuh > 0 ? 'raises' : 'lowers'} ${name} by ${amount}`;
    });
  return changes.length > 0 ? changes.join(' and ') : 'does not change the loads so far';
}

export function describeDraftReason(reason: DraftReason, unitSystem: UnitSystem): DraftReasonText {
  if (reason.id === 'altitude') {
    const elevation = formatQuantity(reason.elevationFt, 'elevation', unitSystem);
    const effect = describeLoadEffect(reason.effect, unitSystem);
    return {
      title: 'Correct for altitude?',
      message: `Air at ${elevation} is thinner, so the system must move more of it. The correction ${effect}. Including it is recommended.`,
    };
  }
  if (reason.id === 'glassPeak') {
    const effect = describeLoadEffect(reason.effect, unitSystem);
    return {
      title: 'Include the glass peak?',
      message: `Sun through the glass peaks well above its daily average. Covering that peak ${effect}. Including it is recommended.`,
    };
  }
  return missingInputTexts[reason.id];
}
