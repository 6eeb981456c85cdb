import { getSignalStrength, upsertHub } from '../discoveredHubs';

it('keeps the name of a hub whose next advertisement has none', () => {
  const hubs = [{ id: 'a', name: 'Hub A', rssi: -50 }];

  expect(upsertHub(hubs, { id: 'a', name: null, rssi: -60 })).toEqual([
    { id: 'a', name: 'Hub A', rssi: -60 },
  ]);
});

it.each([
  [-65, 'strong'],
  [-66, 'fair'],
  [-80, 'fair'],
  [-81, 'weak'],
  [127, 'unknown'],
  [null, 'unknown'],
])('rates an RSSI of %s as %s', (rssi, expectedStrength) => {
  expect(getSignalStrength(rssi)).toBe(expectedStrength);
});
