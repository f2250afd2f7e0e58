import { toConnection } from '@/device/sql-connection';
import { fakeSqlite } from './support/fake-storage';

async function open() {
  const database = await fakeSqlite.openDatabaseAsync(expect.getState().currentTestName!);
  const counts = { prepared: 0, finalized: 0 };
  const connection = toConnection({
    ...database,
    async prepareAsync(sql) {
      const statement = await database.prepareAsync(sql);
      counts.prepared += 1;
      return { ...statement, finalizeAsync: () => statement.finalizeAsync().then(() => (counts.finalized += 1)) };
    },
  });
  await connection.exec('CREATE TABLE numbers (n INTEGER PRIMARY KEY)');
  return { connection, counts };
}

test('prepares a statement once, and anew after it has failed', async () => {
  const { connection, counts } = await open();
  const insert = (n) => connection.run('INSERT INTO numbers VALUES (?)', [n]);
  await insert(1);
  await insert(2);
  expect(counts).toEqual({ prepared: 1, finalized: 0 });
  await expect(insert(2)).rejects.toThrow('UNIQUE');
  await insert(3);
  expect(counts).toEqual({ prepared: 2, finalized: 1 });
  expect(await connection.all('SELECT n FROM numbers', [])).toEqual([{ n: 1 }, { n: 2 }, { n: 3 }]);
});

test('gives two callers of one statement their own rows', async () => {
  const { connection, counts } = await open();
  const count = (from) => connection.all('SELECT ?1 AS n UNION ALL SELECT ?1 + 1', [from]);
  await count(0);
  expect((await Promise.all([count(1), count(3)])).flat().map(({ n }) => n)).toEqual([1, 2, 3, 4]);
  expect(counts.prepared - counts.finalized).toBe(1);
});

test('keeps only the statements last used', async () => {
  const { connection, counts } = await open();
  for (let n = 0; n < 100; n += 1) {
    await connection.all(`SELECT ${n}`, []);
    await connection.all("SELECT 'often'", []);
  }
  expect(counts).toEqual({ prepared: 101, finalized: 101 - 64 });
});
