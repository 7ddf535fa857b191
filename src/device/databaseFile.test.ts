import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { databaseFile } from './databaseFile';

const mockConnection = {
  execAsync: jest.fn(),
  runAsync: jest.fn(),
  getAllAsync: jest.fn(),
  closeAsync: jest.fn(),
};

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockConnection) }));

afterEach(() => {
  jest.clearAllMocks();
  for (const entry of Paths.document.list()) entry.delete();
});

test('opens one connection to the default location', async () => {
  await databaseFile.open();
  expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([['loadstead.db']]);
});

test('rejects when the database cannot open', async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('unable to open'));
  await expect(databaseFile.open()).rejects.toThrow('unable to open');
});

test('executes a script', async () => {
  await (await databaseFile.open()).execute('BEGIN; COMMIT');
  expect(mockConnection.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT');
});

test('binds the parameters of a statement', async () => {
  await (await databaseFile.open()).run('INSERT INTO t VALUES (?, ?)', ['a', null]);
  expect(mockConnection.runAsync).toHaveBeenCalledWith('INSERT INTO t VALUES (?, ?)', ['a', null]);
});

test('rejects when a statement fails', async () => {
  mockConnection.runAsync.mockRejectedValueOnce(new Error('disk is full'));
  await expect((await databaseFile.open()).run('DELETE FROM t', [])).rejects.toThrow(
    'disk is full',
  );
});

test('returns the rows of a query', async () => {
  mockConnection.getAllAsync.mockResolvedValueOnce([{ id: 7 }]);
  expect(await (await databaseFile.open()).query('SELECT ? AS id', [7])).toEqual([{ id: 7 }]);
  expect(mockConnection.getAllAsync).toHaveBeenCalledWith('SELECT ? AS id', [7]);
});

test('closes the connection', async () => {
  await (await databaseFile.open()).close();
  expect(mockConnection.closeAsync).toHaveBeenCalledTimes(1);
});

test.each([[[]], [['loadstead.db']], [['loadstead.db', 'loadstead.db-wal']]])(
  'returns the URIs of the existing files %j',
  async (names: string[]) => {
    const uris = names.map((name) => `file:///mock/document/SQLite/${name}`);
    for (const uri of uris) new File(uri).create({ intermediates: true });
    expect(await databaseFile.getUris()).toEqual(uris);
  },
);
