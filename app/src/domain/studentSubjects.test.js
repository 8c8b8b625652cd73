import { fixedSubjects } from '@ashore/dev/fakeServer';

import { selectStudentSubjects } from './studentSubjects';

test('selects the subjects that have a level', () => {
  const actual = selectStudentSubjects(fixedSubjects, { levels: { maths: 1, politics: 5 } });

  expect(actual.map(({ code }) => code)).toEqual(['politics', 'maths']);
});

test('a variant names the subject and excludes the chapters of other variants', () => {
  const profile = { levels: { maths: 1 }, variants: { maths: 'maths-2' } };

  const [actual] = selectStudentSubjects(fixedSubjects, profile);

  expect(actual).toMatchObject({ label: { en: 'Maths II' }, excludedChapterIds: ['series'] });
});

test('excluding a chapter excludes its children', () => {
  const maths = fixedSubjects.find(({ code }) => code === 'maths');
  const chapters = [
    { id: 'parent', variants: ['maths-1'] },
    { id: 'child', parentId: 'parent', variants: [] },
  ];
  const profile = { levels: { maths: 1 }, variants: { maths: 'maths-2' } };

  expect(selectStudentSubjects([{ ...maths, chapters }], profile)[0].chapters).toEqual([]);
});
