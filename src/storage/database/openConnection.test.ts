import { createMemoryDatabaseFile } from '../../../test/fakes/databaseFile';
import type { DatabaseFile } from '../../services/SqlDatabase';
import { NewerDatabaseError } from '../storageErrors';
import { migrations } from './migrations';
import { openConnection } from './openConnection';
import { queryNumber, queryTexts } from './queries';

const firstMigration = `CREATE TABLE notes (text); INSERT INTO notes VALUES ('kept')`;
const secondMigration = `ALTER TABLE notes ADD author; UPDATE notes SET author = 'unknown'`;

async function readSchema(file: DatabaseFile): Promise<{ version: number; statements: string[] }> {
  const database = await file.open();
  return {
    version: await queryNumber(database, 'PRAGMA user_version'),
    statements: await queryTexts(database, 'SELECT sql FROM sqlite_schema ORDER BY name'),
  };
}

test('turns on write-ahead logging and foreign keys', async () => {
  const connection = await openConnection(createMemoryDatabaseFile(), []);
  const readPragma = (name: string) =>
    connection.read((database) => queryTexts(database, `PRAGMA ${name}`));
  expect(await readPragma('journal_mode')).toEqual(['wal']);
  expect(await readPragma('foreign_keys')).toEqual(['1']);
});

test('applies only the migrations that the database lacks', async () => {
  const file = createMemoryDatabaseFile();
  await (await openConnection(file, [firstMigration])).close();
  const connection = await openConnection(file, [firstMigration, secondMigration]);
  expect(await connection.read((database) => database.query('SELECT * FROM notes'))).toEqual([
    { text: 'kept', author: 'unknown' },
  ]);
});

test('a migration that fails midway leaves the earlier version whole', async () => {
  const file = createMemoryDatabaseFile();
  await expect(
    openConnection(file, [firstMigration, `${secondMigration}; DROP TABLE absent`]),
  ).rejects.toThrow('no such table');
  expect(await readSchema(file)).toEqual({ version: 1, statements: ['CREATE TABLE notes (text)'] });
});

test('a failure at any statement of the first launch rejects, and the next launch completes', async () => {
  const referenceFile = createMemoryDatabaseFile();
  await openConnection(referenceFile, migrations);
  const operationCount = referenceFile.faults.operations.length;
  const expectedSchema = await readSchema(referenceFile);

  for (let failureIndex = 0; failureIndex < operationCount; failureIndex += 1) {
    const file = createMemoryDatabaseFile();
    file.faults.failWhen((_operation, index) => index === failureIndex);
    await expect(openConnection(file, migrations)).rejects.toThrow('Injected failure');
    await openConnection(file, migrations);
    expect(await readSchema(file)).toEqual(expectedSchema);
  }
});

test('a database from a newer release is refused and left as it was', async () => {
  const file = createMemoryDatabaseFile();
  await (await openConnection(file, [firstMigration, secondMigration])).close();
  const expectedSchema = await readSchema(file);
  await expect(openConnection(file, [firstMigration])).rejects.toThrow(NewerDatabaseError);
  expect(await readSchema(file)).toEqual(expectedSchema);
});

test('a file that is not a database is refused with the error of the driver', async () => {
  const file = createMemoryDatabaseFile({ bytes: new Uint8Array(4096).fill(7) });
  await expect(openConnection(file, migrations)).rejects.toThrow('file is not a database');
});

test('a read does not see the rows of a transaction that then fails', async () => {
  const connection = await openConnection(createMemoryDatabaseFile(), [firstMigration]);
  const transaction = connection.transact(async (database) => {
    await database.execute('DELETE FROM notes');
    throw new Error('Failure after the delete');
  });
  const rowCount = connection.read((database) =>
    queryNumber(database, 'SELECT count(*) FROM notes'),
  );
  await expect(transaction).rejects.toThrow('Failure after the delete');
  expect(await rowCount).toBe(1);
});
