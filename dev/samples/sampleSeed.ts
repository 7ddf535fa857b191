import type { Seed } from '../seedStorage';
import { createSampleEquipment } from './sampleEquipment';
import { createSampleProjects } from './sampleProjects';

export function createSampleSeed(now = new Date()): Seed {
  return {
    projects: createSampleProjects(now),
    equipment: createSampleEquipment(now),
    company: {
      name: 'Sample Heating & Air',
      lines: ['100 Example Avenue, Columbus, OH', '(614) 555-0100 · office@example.com'],
      licenseNumber: 'OH 00000',
    },
  };
}
