- chapter: 新题型
  passage: |-
    Advice for a first year of research

    (1) Beginners often set out to explain an entire field, and a year later have explained nothing. A problem small enough to be stated in one sentence and settled in a few months will teach you more, and it usually leads to a larger one.

    (2) You are sure that you will remember why you changed that setting or dropped that sample. In six weeks you will not. A few dated lines at the end of each day can save you from repeating a month of work.

    (3) It is tempting to hide a draft until it is perfect. But a flaw that a colleague spots in ten minutes costs little in March and a great deal on the eve of submission. Let people see your work while it is still rough.

    (4) Some of the most useful ideas in any discipline were borrowed from another. Attend the occasional talk in a department that you know nothing about: the method you need may be routine on the other side of the campus.

    (5) Long nights can look like dedication, but a tired mind makes errors that take days to undo. A degree lasts years. Treat sleep, exercise and free weekends as part of the job, not as prizes for finishing it.
  options:
    - Ask for criticism early
    - Secure your funding first
    - Look beyond your own field
    - Start with a narrow question
    - Keep a pace that you can sustain
    - Follow your supervisor's lead
    - Keep a written record
  points: 2
  questions:
    - type: single
      stem:
        en: Choose the subheading for Paragraph 1. Two of the subheadings fit no paragraph.
        zh: 为第 1 段选择最合适的小标题，有两个小标题是多余的。
      answer: D
      explanation:
        en: The paragraph recommends a problem "small enough to be stated in one sentence".
        zh: 该段建议选择一句话就能说清的小问题，对应 a narrow question。
    - type: single
      stem:
        en: Choose the subheading for Paragraph 2. Two of the subheadings fit no paragraph.
        zh: 为第 2 段选择最合适的小标题，有两个小标题是多余的。
      answer: G
      explanation:
        en: '"A few dated lines at the end of each day" are a written record.'
        zh: 每天写下几行注明日期的文字，即 a written record。
    - type: single
      stem:
        en: Choose the subheading for Paragraph 3. Two of the subheadings fit no paragraph.
        zh: 为第 3 段选择最合适的小标题，有两个小标题是多余的。
      answer: A
      explanation:
        en: Showing rough work lets colleagues find flaws while they are cheap to fix.
        zh: 趁初稿尚不成熟就请人指出问题，即尽早征求批评意见。
    - type: single
      stem:
        en: Choose the subheading for Paragraph 4. Two of the subheadings fit no paragraph.
        zh: 为第 4 段选择最合适的小标题，有两个小标题是多余的。
      answer: C
      explanation:
        en: The paragraph is about borrowing ideas from other disciplines.
        zh: 该段讲从其他学科借鉴思路，对应 beyond your own field。
    - type: single
      stem:
        en: Choose the subheading for Paragraph 5. Two of the subheadings fit no paragraph.
        zh: 为第 5 段选择最合适的小标题，有两个小标题是多余的。
      answer: E
      explanation:
        en: A degree "lasts years", so rest is part of the work.
        zh: 攻读学位历时数年，休息也是工作的一部分，即保持可持续的节奏。
