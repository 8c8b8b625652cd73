- chapter: 完形填空
  passage: |-
    Most students believe that rereading is the surest way to learn. The method feels effective __1__ each pass through the text is smoother than the last. Yet that ease can be __2__: recognising a sentence on the page is not the same as being able to produce it when the book is closed.

    A better approach is to test oneself. Each attempt to __3__ an idea from memory strengthens the path that leads to it. Even a failed attempt is useful, __4__ that the correct answer is supplied soon afterwards. Errors __5__ gaps that would otherwise stay hidden until the day of the examination.

    Timing matters as well. Sessions spread over several weeks tend to __6__ in more durable learning than the same hours packed into one night. __7__, many learners continue to cram, partly because its rewards are immediate while its costs are __8__.

    Teachers can help by treating quizzes as tools for learning __9__ than as instruments of judgement. Once students stop regarding difficulty as a __10__ of failure, they are more willing to choose the methods that work.
  points: 0.5
  examYear: 2025
  questions:
    - type: single
      stem:
        en: Choose the best word for blank 1.
        zh: 为第 1 空选择最佳选项。
      options: [although, unless, because, until]
      answer: C
      explanation:
        en: The smoother reading is the reason that the method feels effective.
        zh: 越读越顺是这种方法“感觉有效”的原因，前后为因果关系。
    - type: single
      stem:
        en: Choose the best word for blank 2.
        zh: 为第 2 空选择最佳选项。
      options: [deceptive, decisive, permanent, painful]
      answer: A
      explanation:
        en: '"Yet" and the words after the colon show that the ease gives a false impression.'
        zh: 由 Yet 及冒号后的解释可知，这种轻松感具有“欺骗性”。
    - type: single
      stem:
        en: Choose the best word for blank 3.
        zh: 为第 3 空选择最佳选项。
      options: [retrieve, remove, restrict, resign]
      answer: A
      explanation:
        en: Testing oneself means retrieving, or calling back, an idea from memory.
        zh: 自测就是从记忆中“提取”内容，retrieve ... from memory 为常见搭配。
    - type: single
      stem:
        en: Choose the best word for blank 4.
        zh: 为第 4 空选择最佳选项。
      options: [except, so, now, provided]
      answer: D
      explanation:
        en: '"Provided that" states the condition under which failure is useful.'
        zh: provided that 意为“只要”，引出失败的尝试也有用的条件。
    - type: single
      stem:
        en: Choose the best word for blank 5.
        zh: 为第 5 空选择最佳选项。
      options: [impose, oppose, compose, expose]
      answer: D
      explanation:
        en: The gaps would "otherwise stay hidden", so errors expose them.
        zh: 与 otherwise stay hidden 相对，错误会“暴露”知识漏洞。
    - type: single
      stem:
        en: Choose the best word for blank 6.
        zh: 为第 6 空选择最佳选项。
      options: [consist, believe, engage, result]
      answer: D
      explanation:
        en: '"Result in" introduces the outcome of spacing the sessions.'
        zh: result in 意为“带来”，引出分散学习的结果。
    - type: single
      stem:
        en: Choose the best word for blank 7.
        zh: 为第 7 空选择最佳选项。
      options: [Nevertheless, Therefore, Likewise, Namely]
      answer: A
      explanation:
        en: Learners cram in spite of the benefit just described, so a contrast is needed.
        zh: 分散学习更好，许多人却仍然突击，前后为转折关系。
    - type: single
      stem:
        en: Choose the best word for blank 8.
        zh: 为第 8 空选择最佳选项。
      options: [obvious, delayed, instant, shared]
      answer: B
      explanation:
        en: '"While" sets the missing word against "immediate".'
        zh: while 表示对比，所填词应与 immediate 意思相反。
    - type: single
      stem:
        en: Choose the best word for blank 9.
        zh: 为第 9 空选择最佳选项。
      options: [other, fewer, rather, later]
      answer: C
      explanation:
        en: '"As X rather than as Y" prefers one role to the other.'
        zh: as ... rather than as ... 意为“当作……而不是……”。
    - type: single
      stem:
        en: Choose the best word for blank 10.
        zh: 为第 10 空选择最佳选项。
      options: [cure, sign, lack, fear]
      answer: B
      explanation:
        en: Students wrongly take difficulty as evidence, or a sign, that they are failing.
        zh: 学生误把困难当作失败的“标志”，a sign of 符合语义。
