import { openDatabase } from '../../open';

const { pool } = await openDatabase({ dataDir: process.argv[2] });
await pool.query('create table probe (id int primary key)');
for (let id = 1; id <= 100_000; id += 1) {
  await pool.query('insert into probe values ($1)', [id]);
  process.send?.(id);
}
