import { guest } from '@yedina/dev/scenarios/people';
import { pendingSeller, verifiedSeller } from '@yedina/dev/scenarios/shops';
import { expect, test } from 'vitest';
import { itemsOf, outcomeOf, readToTheEnd, startTestServer } from './support/server';

const server = await startTestServer();
await verifiedSeller(server, { name: 'La Marsa', lat: 36.88, lng: 10.32, governorate: 'Tunis' });
await verifiedSeller(server, {
  name: 'Médina',
  lat: 36.80444,
  lng: 10.17444,
  governorate: 'Tunis',
});
await verifiedSeller(server, { name: 'Ariana', lat: 36.86, lng: 10.19, governorate: 'Ariana' });
await verifiedSeller(server, { name: 'Zaghouan', lat: 36.4, lng: 10.14, governorate: 'Zaghouan' });
await verifiedSeller(server, {
  name: 'In the corner of the square',
  lat: 36.45,
  lng: 10.65,
  governorate: 'Nabeul',
});
await pendingSeller(server, { name: 'Not verified', lat: 36.8, lng: 10.17, governorate: 'Tunis' });

const tunis = { lat: 36.8, lng: 10.17 };
const find = (query) => guest(server).get('/shops').query(query);
const namesFor = async (query) => (await itemsOf(find(query))).map(({ name }) => name);

test.each([
  [5, ['Médina']],
  [10, ['Médina', 'Ariana']],
  [25, ['Médina', 'Ariana', 'La Marsa']],
  [50, ['Médina', 'Ariana', 'La Marsa', 'Zaghouan']],
])('within %i km are %j, nearest first', async (radius, names) => {
  expect(await namesFor({ ...tunis, radius })).toEqual(names);
});

test('distance is measured to the rounded pin, so that it cannot give away the true one', async () => {
  expect(await itemsOf(find({ ...tunis, radius: 10 }))).toMatchObject([
    { distanceKm: 0 },
    { distanceKm: 6.9 },
  ]);
});

test('paging by distance gives each shop once', async () => {
  const shops = await readToTheEnd((cursor) => find({ ...tunis, radius: 50, limit: 1, cursor }));
  expect(shops.map(({ name }) => name)).toEqual(['Médina', 'Ariana', 'La Marsa', 'Zaghouan']);
});

test('a governorate lists its verified shops', async () => {
  expect(await namesFor({ governorate: 'Tunis' })).toEqual(['La Marsa', 'Médina']);
});

test('a shop is found by the beginning of its name', async () => {
  expect(await namesFor({ q: 'medi' })).toEqual(['Médina']);
});

test('a search with no word in it finds no shop', async () => {
  expect(await namesFor({ q: '&!' })).toEqual([]);
});

test.each([
  { ...tunis, radius: 7 },
  { lat: 91, lng: 10 },
  { lat: 'north', lng: 10 },
  { lat: '', lng: '' },
  { lat: 36.8 },
  { radius: 5 },
  { governorate: 'Paris' },
])('%j is refused', async (query) => {
  expect(await outcomeOf(find(query))).toBe('422 invalid_input');
});
