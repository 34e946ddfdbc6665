import { readFileSync } from 'node:fs';

import { CREDITS } from './credits';

test('each library is credited with the license that its package declares', () => {
  const declaredCredits = CREDITS.software.map(({ name }) => ({
    name,
    license: JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')).license,
  }));
  expect(CREDITS.software).toEqual(declaredCredits);
});
