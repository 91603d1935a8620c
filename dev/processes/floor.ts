import type { AddressInfo } from 'node:net';
import express from 'express';
import { Pool } from 'pg';

// The benchmark's yardstick: bare Express and pg, answering one indexed query of 20 rows.
const pool = new Pool({ connectionString: process.env.DATABASE_URL });
const app = express().get('/products', async (request, response) => {
  const { rows } = await pool.query(
    `select id, title, price_millimes, stock, photo_keys from products
     where status = 'published' and category = $1 order by published_at desc, id desc limit 20`,
    [request.query.category],
  );
  response.json(rows);
});

const server = app.listen(0, () =>
  process.send?.(`http://localhost:${(server.address() as AddressInfo).port}`),
);
process.on('disconnect', () => process.exit());
