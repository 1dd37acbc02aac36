import { listOtherNames } from '@/lib/movements/other-names';

test('lists the name in the other language before the aliases', () => {
  const movement = { nameEs: 'Peso muerto', nameEn: 'Deadlift', aliases: ['dl'] };
  expect(listOtherNames(movement, 'es')).toEqual(['deadlift', 'dl']);
  expect(listOtherNames(movement, 'en')).toEqual(['peso muerto', 'dl']);
});

test('omits plurals, misspellings and extensions of a name, but keeps similar abbreviations', () => {
  const aliases = ['toe to bar', 'toes to bars', 'teos to bar', 'strict toes-to-bar', 't2b', 'ttb'];
  expect(listOtherNames({ nameEs: 'Toes-to-bar', nameEn: 'Toes-to-bar', aliases }, 'es')).toEqual([
    't2b',
    'ttb',
  ]);
});

test('lists at most six names', () => {
  expect(listOtherNames({ nameEs: 'Remo', nameEn: 'Row', aliases: [...'abcdefgh'] }, 'es')).toHaveLength(6);
});
