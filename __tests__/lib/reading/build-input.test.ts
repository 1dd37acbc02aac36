import { toggleEquipment } from '@/lib/reading/build-input';

test.each([
  [['none'], 'rower', ['rower']],
  [['rower'], 'barbell', ['barbell', 'rower']],
  [['barbell', 'rower'], 'rower', ['barbell']],
  [['barbell'], 'barbell', ['none']],
  [['barbell', 'rower'], 'none', ['none']],
  [['none'], 'none', ['none']],
])('in %j, toggling %s selects %j', (selection, choice, expected) => {
  expect(toggleEquipment(selection, choice)).toEqual(expected);
});
