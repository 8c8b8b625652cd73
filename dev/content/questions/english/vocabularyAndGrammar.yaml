- chapter: 词汇
  type: single
  stem: The new evidence does not disprove the theory, but it does ____ one of its central assumptions, which now looks doubtful.
  options: [undermine, underline, undertake, undergo]
  answer: A
  explanation:
    en: To undermine is to weaken, which fits "now looks doubtful". Underline means emphasise, undertake means take on, and undergo means experience.
    zh: undermine 意为“削弱”，与 now looks doubtful 呼应。underline 强调，undertake 承担，undergo 经历。
  points: 1
  examYear: 2026

- chapter: 词汇
  type: single
  stem: Researchers ____ the fall in bird numbers to the loss of wetlands.
  options: [contribute, distribute, substitute, attribute]
  answer: D
  explanation:
    en: '"Attribute X to Y" names Y as the cause of X.'
    zh: attribute X to Y 意为“把 X 归因于 Y”。
  points: 1

- chapter: 词汇
  type: single
  stem: The wording of the contract was so ____ that each side read it as supporting its own claim.
  options: [ambiguous, ambitious, anonymous, unanimous]
  answer: A
  explanation:
    en: Wording that allows two readings is ambiguous.
    zh: 双方各有解读，说明措辞“模棱两可”（ambiguous）。ambitious 有雄心的，anonymous 匿名的，unanimous 一致的。
  points: 1
  examYear: 2024

- chapter: 语法与长难句
  type: single
  stem: Not until the data had been checked a third time ____ the error.
  options:
    - the team noticed
    - the team did notice
    - did the team notice
    - has the team noticed
  answer: C
  explanation:
    en: An opening "not until" inverts the main clause, and "had been checked" calls for the simple past.
    zh: not until 置于句首时主句部分倒装；从句为过去完成时，主句用一般过去时。
  points: 1

- chapter: 语法与长难句
  type: single
  stem: ____ the warning been taken seriously, the bridge would still be standing today.
  options: [Should, Had, Were, If]
  answer: B
  explanation:
    en: 'This is a mixed conditional with "if" omitted: "had" moves in front of the subject.'
    zh: 这是省略 if 的错综时间虚拟条件句，从句与过去事实相反，had 提到主语之前。
  points: 1

- chapter: 语法与长难句
  type: single
  stem: The belief ____ talent matters more than practice, though widely held, has discouraged many beginners.
  options: [which, what, that, whose]
  answer: C
  explanation:
    en: The clause is complete and states the content of the belief, so it is an appositive clause introduced by "that".
    zh: 从句成分完整，说明 belief 的具体内容，是由 that 引导的同位语从句。
  points: 1
  examYear: 2026
