import { buildRaceSimulation } from '@/lib/library/race-simulation';
import { formatLine } from '@/lib/workout/format-line';

test.each([
  [
    'full',
    '1000 m Run',
    [
      '1000 m SkiErg',
      '50 m Sled push',
      '50 m Sled pull',
      '80 m Burpee broad jumps',
      '1000 m Row',
      '200 m Farmers carry',
      '100 m Sandbag lunges',
      '100 Wall balls',
    ],
  ],
  [
    'half',
    '500 m Run',
    [
      '500 m SkiErg',
      '25 m Sled push',
      '25 m Sled pull',
      '40 m Burpee broad jumps',
      '500 m Row',
      '100 m Farmers carry',
      '50 m Sandbag lunges',
      '50 Wall balls',
    ],
  ],
])('a %s simulation has a %s before each station', (length, run, stations) => {
  const [{ lines }] = buildRaceSimulation('Men Open', length).parts;
  expect(lines.map((line) => formatLine(line, 'en'))).toEqual(stations.flatMap((station) => [run, station]));
});

test.each([
  ['Women Open', [102, 78, 16, 10, 4]],
  ['Men Open', [152, 103, 24, 20, 6]],
  ['Women Pro', [152, 103, 24, 20, 6]],
  ['Men Pro', [202, 153, 32, 30, 9]],
])('%s has fixed loads of %j kg at either length', (division, expectedLoadsKg) => {
  for (const length of ['full', 'half']) {
    const [part] = buildRaceSimulation(division, length).parts;
    expect(part.isLoadFixed).toBe(true);
    expect(part.lines.flatMap(({ loadKg }) => loadKg ?? [])).toEqual(expectedLoadsKg);
  }
});
