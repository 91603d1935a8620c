import { expect, test } from 'vitest';
import { shipmentSchema, trackingLink } from '../src/shipment';

test('a tracking number is read whatever its spacing, case and digits', () => {
  expect(
    shipmentSchema.parse({ carrier: 'poste', trackingNo: 'ee ١٢٣ 456 785 tn' }).trackingNo,
  ).toBe('EE123456785TN');
});

test('a known carrier typed by name gets its tracking link', () => {
  const shipment = shipmentSchema.parse({ carrier: 'Aramex', trackingNo: '1234567890' });
  expect(trackingLink(shipment, 'fr')).toBe(
    'https://www.aramex.com/track/results?ShipmentNumber=1234567890',
  );
});

test('a tracking number cannot add to the link’s query', () => {
  expect(trackingLink({ carrier: 'poste', trackingNo: 'A&B=1' }, 'en')).toMatch(
    /\/an\/Item_Events.asp\?ItemId=A%26B%3D1$/,
  );
});

test('another carrier has no tracking link', () => {
  expect(trackingLink({ carrier: 'Intigo', trackingNo: '77' }, 'fr')).toBeNull();
});
