import { openSqlJsDatabase } from './sqlJsDatabase';

test('onCommit receives a database file with the committed rows', async () => {
  let bytes: Uint8Array | undefined;
  const database = await openSqlJsDatabase({
    onCommit: async (committedBytes) => {
      bytes = committedBytes;
    },
  });
  await database.execute(`BEGIN; CREATE TABLE notes (text); INSERT INTO notes VALUES ('saved')`);
  await database.execute('COMMIT');

  const reopened = await openSqlJsDatabase({ bytes });
  expect(await reopened.query('SELECT text FROM notes')).toEqual([{ text: 'saved' }]);
});

test('foreign keys stay on after an export', async () => {
  const database = await openSqlJsDatabase();
  await database.execute('PRAGMA foreign_keys = ON');
  database.exportBytes();
  expect(await database.query('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});
