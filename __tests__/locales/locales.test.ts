import { en } from '@/locales/en';
import { es } from '@/locales/es';

function listPlaceholders(node, path = '') {
  if (typeof node === 'string') return [[path, [...new Set(node.match(/{{\w+/g))].sort()]];
  return Object.entries(node).flatMap(([key, child]) => listPlaceholders(child, `${path}.${key}`));
}

test('both languages have the same keys and the same placeholders', () => {
  expect(Object.fromEntries(listPlaceholders(en))).toEqual(Object.fromEntries(listPlaceholders(es)));
});
