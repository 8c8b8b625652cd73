export const fixedToken = 'fake-session-token';

export const fixedUser = {
  id: '00000000-0000-4000-8000-000000000001',
  authSubject: 'lin@example.com',
  displayName: 'Lin',
  email: 'lin@example.com',
  emailConfirmed: true,
  role: 'student',
  language: 'en',
  createdAt: '2026-01-01T00:00:00.000Z',
};

function buildChapter(id, en, zh, fields) {
  return { id, name: { en, zh }, weight: 1, variants: [], ...fields };
}

function buildSubject(code, en, zh, fields) {
  return {
    code,
    name: { en, zh },
    shortName: { en, zh },
    category: 'public',
    fullMarks: 100,
    syllabusYear: 2028,
    targetScores: { top: 75, key: 68, regular: 60 },
    variants: [],
    ...fields,
  };
}

const largePaper = { fullMarks: 150, targetScores: { top: 125, key: 105, regular: 85 } };

export const fixedSubjects = [
  buildSubject('politics', 'Politics', '政治', {
    chapters: [
      buildChapter('marxism', 'Principles of Marxism', '马克思主义基本原理'),
      buildChapter('dialectics', 'Dialectics', '唯物辩证法', { parentId: 'marxism' }),
    ],
  }),
  buildSubject('english', 'English', '英语', {
    variants: [
      { code: 'english-1', name: { en: 'English I', zh: '英语一' } },
      { code: 'english-2', name: { en: 'English II', zh: '英语二' } },
    ],
    chapters: [buildChapter('reading', 'Reading', '阅读理解')],
  }),
  buildSubject('maths', 'Maths', '数学', {
    ...largePaper,
    variants: [
      { code: 'maths-1', name: { en: 'Maths I', zh: '数学一' } },
      { code: 'maths-2', name: { en: 'Maths II', zh: '数学二' } },
    ],
    chapters: [
      buildChapter('calculus', 'Calculus', '高等数学'),
      buildChapter('limits', 'Limits and continuity', '函数极限连续', { parentId: 'calculus' }),
      buildChapter('series', 'Infinite series', '无穷级数', {
        parentId: 'calculus',
        variants: ['maths-1'],
      }),
      buildChapter('algebra', 'Linear algebra', '线性代数'),
      buildChapter('matrices', 'Matrices', '矩阵', { parentId: 'algebra' }),
    ],
  }),
  buildSubject('cs-408', 'CS 408', '408', {
    ...largePaper,
    category: 'specialised',
    chapters: [
      buildChapter('data-structures', 'Data structures', '数据结构'),
      buildChapter('trees', 'Trees', '树与二叉树', { parentId: 'data-structures' }),
    ],
  }),
];

export const fixedPresets = [
  ['academic', 1],
  ['professional', 2],
].map(([track, variantNumber]) => ({
  specialSubject: 'cs-408',
  name: { en: 'Computer science 408', zh: '计算机 408' },
  track,
  papers: [
    { subject: 'politics' },
    { subject: 'english', variant: `english-${variantNumber}` },
    { subject: 'maths', variant: `maths-${variantNumber}` },
    { subject: 'cs-408' },
  ],
}));

/** A single-choice Maths question whose answer is B, with `fields` replaced. */
export function buildQuestion(fields = {}) {
  const id = fields.id ?? 'question-1';
  return {
    id,
    version: 1,
    subject: 'maths',
    chapter: 'limits',
    type: 'single',
    stem: `Stem of ${id}`,
    options: ['First option', 'Second option', 'Third option', 'Fourth option'],
    answer: ['B'],
    acceptedAnswers: [],
    explanation: `Explanation of ${id}`,
    points: 5,
    syllabusYear: 2028,
    retired: false,
    publishedAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  };
}

/** `count` questions with the ids `<idPrefix>-1`, `<idPrefix>-2` and so on. */
export function buildQuestions(count, fields = {}, idPrefix = 'question') {
  return Array.from({ length: count }, (_, index) =>
    buildQuestion({ ...fields, id: `${idPrefix}-${index + 1}` }),
  );
}

let attemptCount = 0;

/** A stored wrong attempt at `question`, for `state.attempts`. Each is later than the last. */
export function buildAttempt(question, fields = {}) {
  attemptCount += 1;
  return {
    id: `attempt-${attemptCount}`,
    questionId: question.id,
    questionVersion: question.version,
    context: 'practice',
    isRedo: false,
    response: [fields.correct ? 'B' : 'A'],
    correct: false,
    at: new Date(Date.UTC(2026, 0, 2, 4, 0, attemptCount)).toISOString(),
    ...fields,
  };
}
