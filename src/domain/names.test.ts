import * as v from 'valibot';
import { createUniqueName, nameSchema } from './names';

test.each([
  [[], 'Crew'],
  [['Crew'], 'Crew (2)'],
  [['Crew', 'Crew (2)'], 'Crew (3)'],
])('beside %j, "Crew" becomes "%s"', (existingNames, expectedName) => {
  expect(createUniqueName('Crew', existingNames)).toBe(expectedName);
});

test.each(['x', '🔥'])(
  '60 times %s is shortened to fit the suffix',
  character => {
    const name = character.repeat(60);
    expect(createUniqueName(name, [name])).toBe(`${character.repeat(56)} (2)`);
  },
);

test.each([
  ['60 emoji', true, '🔥'.repeat(60)],
  ['61 letters', false, 'x'.repeat(61)],
  ['spaces', false, '  '],
  ['U+0000', false, 'a\0b'],
])('validity of a name of %s is %s', (_description, expected, name) => {
  expect(v.is(nameSchema, name)).toBe(expected);
});
