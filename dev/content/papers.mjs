const single = { en: 'Single choice', zh: '单项选择题' };
const written = { en: 'Written', zh: '综合题' };

function buildMathsPaper(number) {
  return {
    title: { en: `Maths I · Mock ${number}`, zh: `数学（一）模拟卷 ${number}` },
    subject: 'maths',
    variant: 'maths-1',
    durationMin: 180,
    sections: [
      { name: { en: 'Single choice', zh: '选择题' }, type: 'single', points: Array(10).fill(5) },
      { name: { en: 'Fill-in', zh: '填空题' }, type: 'fill', points: Array(6).fill(5) },
      { name: { en: 'Written', zh: '解答题' }, type: 'written', points: [10, 12, 12, 12, 12, 12] },
    ],
  };
}

/**
 * The model-written demo papers. A section lists its `points` in ascending order. The seed takes
 * questions with those points from the demo bank: one passage group where `usesPassage` is set.
 */
export const demoPapers = [
  ...[1, 2, 3].map(buildMathsPaper),
  {
    title: { en: 'Politics · Short paper', zh: '政治小测卷' },
    subject: 'politics',
    durationMin: 40,
    sections: [
      { name: single, type: 'single', points: Array(8).fill(1) },
      {
        name: { en: 'Multiple choice', zh: '多项选择题' },
        type: 'multi',
        points: Array(6).fill(2),
      },
      { name: { en: 'Analysis', zh: '分析题' }, type: 'written', points: [10] },
    ],
  },
  {
    title: { en: 'English · Short paper', zh: '英语小测卷' },
    subject: 'english',
    durationMin: 45,
    sections: [
      {
        name: { en: 'Cloze', zh: '完形填空' },
        type: 'single',
        usesPassage: true,
        points: Array(10).fill(0.5),
      },
      {
        name: { en: 'Reading', zh: '阅读理解' },
        type: 'single',
        usesPassage: true,
        points: Array(5).fill(2),
      },
      { name: written, type: 'written', points: [10] },
    ],
  },
  {
    title: { en: '408 · Short paper', zh: '408 小测卷' },
    subject: 'cs-408',
    durationMin: 60,
    sections: [
      { name: single, type: 'single', points: Array(16).fill(2) },
      { name: written, type: 'written', points: [8, 10] },
    ],
  },
];
