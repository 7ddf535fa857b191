import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { calculateValidProject } from '../test/support/calculateValidProject';
import { createCheckHouse } from '../test/support/createCheckHouse';

const inputDirectory = mkdtempSync(path.join(tmpdir(), 'loadstead-calculate-'));
afterAll(() => rmSync(inputDirectory, { recursive: true }));

function writeHouseFile(fileName: string, content: unknown): string {
  const filePath = path.join(inputDirectory, fileName);
  writeFileSync(filePath, JSON.stringify(content));
  return filePath;
}

describe('an invalid file followed by a valid one', () => {
  const { input } = calculateValidProject(createCheckHouse({ opening: { id: undefined } }));
  const invalidInput = { ...input, city: { ...input.city, lat: 'north' } };
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [
      '--import=tsx',
      path.join(__dirname, 'calculate.ts'),
      writeHouseFile('invalid.json', { id: 'invalid', input: invalidInput }),
      writeHouseFile('valid.json', { id: 'valid', input }),
    ],
    { encoding: 'utf8' },
  );

  test('prints one line of JSON for the valid house', () => {
    const heatingBtuh = { walls: 480, windows: 600, blower: 0, total: expect.closeTo(4092) };
    const coolingCfm = expect.closeTo(199.2, 1);
    expect(JSON.parse(stdout)).toMatchObject({
      id: 'valid',
      heatingBtuh,
      coolingCfm,
      rooms: [{ id: 'room', heatingBtuh, coolingCfm }],
    });
  });

  test('names the invalid file and field, and fails', () => {
    expect(stderr).toMatch(/invalid\.json: invalid house file[^]*input\.city\.lat/);
    expect(status).toBe(1);
  });
});
