import { createTheme } from '@/theme/theme';

import { createGravityOption } from './gravity-option';

const METRIC_SG = { gravityUnit: 'sg', units: 'metric' };

function createOption(points, data = {}, units = METRIC_SG) {
  const series = [{ name: '{b|Pale}', color: '#000000', points }];
  return createGravityOption({ series, ...data }, units, createTheme('light', 'amber'));
}

test('plots gravity in Plato when that is the unit', () => {
  const option = createOption(
    [{ day: 0, gravity: 1.04 }],
    {},
    { ...METRIC_SG, gravityUnit: 'plato' },
  );
  expect(option.series[0].data[0][1]).toBeCloseTo(10, 1);
});

test('plots temperature in Fahrenheit for US units', () => {
  const temperaturePoints = [{ day: 1, temperatureCelsius: 20 }];
  const option = createOption([], { temperaturePoints }, { ...METRIC_SG, units: 'us' });
  expect(option.series[1].data).toEqual([[1, 68]]);
});

test('extends the day axis to a whole tick after the last point', () => {
  const { xAxis } = createOption([{ day: 13.4, gravity: 1.01 }]);
  expect(xAxis).toMatchObject({ min: 0, max: 16, interval: 4 });
});

test('hides the markers of a curve with many points', () => {
  const points = Array.from({ length: 2000 }, (_, index) => ({ day: index / 96, gravity: 1.02 }));
  expect(createOption(points).series[0].showSymbol).toBe(false);
});

test('keeps a batch name out of the option, where it could be parsed as markup', () => {
  expect(JSON.stringify(createOption([{ day: 0, gravity: 1.05 }]))).not.toContain('Pale');
});
