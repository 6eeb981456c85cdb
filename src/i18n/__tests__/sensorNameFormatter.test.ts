import { createI18n } from '../createI18n';
import { createSensorNameFormatter } from '../sensorNameFormatter';

const { formatSensorName } = createSensorNameFormatter(createI18n().t);

it.each([
  ['freshTank', null, 'Fresh water'],
  ['gasLevel', '2', 'Gas (2)'],
  ['tyre', 'FL', 'Front left tyre'],
  ['tyre', 'spare', 'Tyre (spare)'],
  ['hvac', 'ac', 'Air conditioning'],
  ['opening', 'door-entry', 'Entry door'],
  ['opening', 'hatch.roof:1', 'hatch.roof:1'],
  ['opening', 'constructor', 'constructor'],
])('names the %s sensor at position %j "%s"', (kind, position, expectedName) => {
  expect(formatSensorName({ kind, position })).toBe(expectedName);
});
