- chapter: 词汇
  type: single
  stem: The new evidence does not disprove the theory, but it does ____ one of its central assumptions, which now looks doubtful.
  options: [underline, undertake, undermine, undergo]
  answer: C
  explanation:
    en: To undermine is to weaken, which fits "now looks doubtful". Underline means emphasise, undertake means take on, and undergo means experience.
    zh: undermine 意为“削弱”，与 now looks doubtful 呼应。underline 强调，undertake 承担，undergo 经历。
  points: 1
  examYear: 2020

- chapter: 词汇
  type: single
  stem: Researchers ____ the fall in bird numbers to the loss of wetlands.
  options: [attribute, contribute, distribute, substitute]
  answer: A
  explanation:
    en: '"Attribute X to Y" names Y as the cause of X.'
    zh: attribute X to Y 意为“把 X 归因于 Y”。
  points: 1

- chapter: 词汇
  type: single
  stem: The wording of the contract was so ____ that each side read it as supporting its own claim.
  options: [ambitious, ambiguous, anonymous, unanimous]
  answer: B
  explanation:
    en: Wording that allows two readings is ambiguous.
    zh: 双方各有解读，说明措辞“模棱两可”（ambiguous）。ambitious 有雄心的，anonymous 匿名的，unanimous 一致的。
  points: 1
  examYear: 2020

- chapter: 语法与长难句
  type: single
  stem: Not until the data had been checked a third time ____ the error.
  options:
    - the team noticed
    - the team did notice
    - has the team noticed
    - did the team notice
  answer: D
  explanation:
    en: An opening "not until" inverts the main clause, and "had been checked" calls for the simple past.
    zh: not until 置于句首时主句部分倒装；从句为过去完成时，主句用一般过去时。
  points: 1

- chapter: 语法与长难句
  type: single
  stem: ____ the warning been taken seriously, the bridge would still be standing today.
  options: [Should, Were, Had, If]
  answer: C
  explanation:
    en: 'This is a mixed conditional with "if" omitted: "had" moves in front of the subject.'
    zh: 这是省略 if 的错综时间虚拟条件句，从句与过去事实相反，had 提到主语之前。
  points: 1

- chapter: 语法与长难句
  type: single
  stem: The belief ____ talent matters more than practice, though widely held, has discouraged many beginners.
  options: [which, what, whose, that]
  answer: D
  explanation:
    en: The clause is complete and states the content of the belief, so it is an appositive clause introduced by "that".
    zh: 从句成分完整，说明 belief 的具体内容，是由 that 引导的同位语从句。
  points: 1
  examYear: 2022

- chapter: 语法与长难句
  type: single
  stem:
    en: |-
      What is the main verb of this sentence?

      The assumption that people who work from home produce less, which managers repeated for years, rests on evidence that few have examined.
    zh: |-
      下面句子的主句谓语是哪一个？

      The assumption that people who work from home produce less, which managers repeated for years, rests on evidence that few have examined.
  options: [produce, repeated, rests, have examined]
  answer: C
  explanation:
    en: Without its clauses the sentence is "The assumption rests on evidence".
    zh: 去掉同位语从句和定语从句后，句子主干是 The assumption rests on evidence。
  points: 1

- chapter: 词汇
  type: single
  stem: The drug can ____ the pain for a few hours, but it does nothing to cure the disease.
  options: [aggravate, allocate, accumulate, alleviate]
  answer: D
  explanation:
    en: The contrast with "cure" calls for partial relief. Aggravate means make worse.
    zh: 与 cure 对比，应选“缓解”（alleviate）。aggravate 加重，allocate 分配，accumulate 积累。
  points: 1
  examYear: 2019

- chapter: 词汇
  type: single
  stem: 'Promotion is ____ on performance: those who miss their targets will not be considered.'
  options: [contingent, consistent, compatible, comparable]
  answer: A
  explanation:
    en: '"Contingent on" means dependent on. The other three take "with" or "to".'
    zh: be contingent on 意为“取决于”，其余三词与 with 或 to 搭配。
  points: 1

- chapter: 语法与长难句
  type: single
  stem: ____ from the summit, the city looks no larger than a chessboard.
  options: [Seeing, Seen, To see, Having seen]
  answer: B
  explanation:
    en: The city is what is seen, so the past participle is needed.
    zh: 逻辑主语 the city 与 see 是被动关系，用过去分词作状语。
  points: 1
