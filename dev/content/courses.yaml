# Sessions are weekly from `firstDay`, in days from today. Without `time`, the class that falls on
# today starts within the hour. `watchedCount` makes the returning student an owner.
- productId: ashore.course.calculus
  priceLabel: ¥299
  subject: maths
  title: { en: Calculus from the ground up, zh: 高等数学基础精讲 }
  description:
    en: From limits to double integrals, with the exam’s usual question types worked in full.
    zh: 从极限到二重积分，逐一讲透真题中的常考题型。
  firstDay: -28
  durationMin: 90
  watchedCount: 3
  cancelledIndex: 6
  sessions:
    - { en: Functions and their graphs, zh: 函数及其性质 }
    - { en: Limits of sequences, zh: 数列的极限 }
    - { en: Equivalent infinitesimals, zh: 等价无穷小 }
    - { en: Limits and continuity, zh: 极限与连续 }
    - { en: Taylor’s formula, zh: 泰勒公式 }
    - { en: The mean value theorems, zh: 微分中值定理 }
    - { en: Questions and answers, zh: 阶段答疑 }
    - { en: Indefinite integrals, zh: 不定积分 }
    - { en: Definite integrals, zh: 定积分及其应用 }
    - { en: Differential equations, zh: 常微分方程 }
    - { en: Partial derivatives, zh: 多元函数微分学 }
    - { en: Double integrals, zh: 二重积分 }
  handouts:
    - { file: limits, title: { en: Standard limits, zh: 常用极限速查 } }
    - { file: taylor, sessionIndex: 4, title: { en: Taylor expansions, zh: 泰勒展开讲义 } }

- productId: ashore.course.politics
  priceLabel: ¥199
  subject: politics
  teacher: han
  title: { en: 'Politics: the core arguments', zh: 考研政治核心考点 }
  description:
    en: The principles behind the multiple-choice questions, and how to use them in an essay.
    zh: 讲清选择题背后的原理，并学会在分析题中运用。
  firstDay: -19
  time: '19:00'
  durationMin: 90
  sessions:
    - { en: Matter and consciousness, zh: 物质与意识 }
    - { en: Dialectics, zh: 唯物辩证法 }
    - { en: Practice and knowledge, zh: 实践与认识 }
    - { en: Historical materialism, zh: 唯物史观 }
    - { en: Commodities and value, zh: 商品与价值 }
    - { en: Surplus value, zh: 剩余价值理论 }
    - { en: Modern history in outline, zh: 近现代史主线 }
    - { en: Writing the essays, zh: 分析题答题方法 }
  handouts:
    - { file: dialectics, sessionIndex: 1, title: { en: The three laws, zh: 辩证法三大规律 } }

- productId: ashore.course.data_structures
  priceLabel: ¥249
  subject: cs-408
  teacher: wu
  title: { en: Data structures for 408, zh: 408 数据结构强化 }
  description:
    en: Every structure on the syllabus, with the algorithm question written out by hand.
    zh: 覆盖大纲全部数据结构，带你手写算法大题。
  firstDay: 6
  time: '14:00'
  durationMin: 120
  sessions:
    - { en: Complexity, zh: 复杂度分析 }
    - { en: Linked lists, zh: 线性表与链表 }
    - { en: Stacks and queues, zh: 栈与队列 }
    - { en: Binary trees, zh: 树与二叉树 }
    - { en: Graphs, zh: 图 }
    - { en: Searching and hashing, zh: 查找与散列 }
    - { en: Sorting, zh: 排序 }
  handouts:
    - { file: sorting, title: { en: Sorting algorithms compared, zh: 排序算法对比 } }

- subject: english
  teacher: gao
  title: { en: Reading long sentences, zh: 英语长难句精讲 }
  description:
    en: Find the main clause first, then read any sentence in the paper without going back.
    zh: 先抓主干，再理修饰，真题长难句一遍读懂。
  firstDay: -20
  time: '20:00'
  durationMin: 60
  watchedCount: 2
  sessions:
    - { en: Finding the main clause, zh: 抓住句子主干 }
    - { en: Relative clauses, zh: 定语从句 }
    - { en: Noun clauses, zh: 名词性从句 }
    - { en: Participles and infinitives, zh: 非谓语动词 }
    - { en: Inversion and emphasis, zh: 倒装与强调 }
    - { en: Translating a long sentence, zh: 长难句翻译 }
  handouts:
    - { file: sentences, title: { en: Four steps to a long sentence, zh: 长难句四步法 } }

- productId: ashore.course.linear_algebra
  priceLabel: ¥149
  subject: maths
  title: { en: Linear algebra in six classes, zh: 线性代数六讲 }
  description:
    en: One idea, the rank of a matrix, carried from determinants to quadratic forms.
    zh: 以矩阵的秩为主线，从行列式讲到二次型。
  firstDay: 24
  time: '19:30'
  durationMin: 120
  sessions:
    - { en: Determinants, zh: 行列式 }
    - { en: Matrices, zh: 矩阵 }
    - { en: Vectors and rank, zh: 向量组与秩 }
    - { en: Linear systems, zh: 线性方程组 }
    - { en: Eigenvalues, zh: 特征值与特征向量 }
    - { en: Quadratic forms, zh: 二次型 }
  handouts: []

- subject: cs-408
  teacher: wu
  title: { en: A first look at operating systems, zh: 操作系统入门 }
  description:
    en: Four short classes that map the subject before you open the textbook.
    zh: 四节短课，翻开教材前先建立整体框架。
  firstDay: -31
  time: '20:00'
  durationMin: 45
  sessions:
    - { en: Processes and threads, zh: 进程与线程 }
    - { en: Semaphores, zh: 信号量与同步 }
    - { en: Virtual memory, zh: 虚拟内存 }
    - { en: File systems, zh: 文件系统 }
  handouts: []
