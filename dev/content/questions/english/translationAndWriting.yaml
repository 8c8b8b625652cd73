- chapter: 翻译
  type: written
  stem:
    en: |-
      Translate into Chinese.

      A map is useful precisely because it leaves things out. The same is true of a scientific theory, whose value lies not in reproducing the world in all its detail but in showing which details can safely be ignored. Trouble begins when those who rely on it forget that anything has been omitted.
    zh: |-
      将下面的英文译成汉语。

      A map is useful precisely because it leaves things out. The same is true of a scientific theory, whose value lies not in reproducing the world in all its detail but in showing which details can safely be ignored. Trouble begins when those who rely on it forget that anything has been omitted.
  answer: 地图之所以有用，恰恰是因为它有所省略。科学理论也是如此，其价值不在于巨细无遗地再现世界，而在于指明哪些细节可以放心地忽略。一旦依赖理论的人忘记了它有所省略，麻烦就开始了。
  explanation:
    en: Render "not in ... but in ..." as 不在于……而在于……, and give the "whose" clause a clause of its own. The three sentences are worth 2, 5 and 3 marks.
    zh: not in ... but in ... 译为“不在于……而在于……”，whose 引导的定语从句宜单独成句。三句分别为 2 分、5 分、3 分。
  points: 10
  examYear: 2026

- chapter: 翻译
  type: written
  stem:
    en: |-
      Translate into Chinese.

      People who take up a musical instrument in middle age are often told that they have left it too late. If the aim is a career on the stage, that may be so. But adults bring advantages that children lack: they know why they are practising, and nobody is forcing them to. What they must learn to tolerate is the unfamiliar experience of being bad at something, which is the price of admission to almost everything worth doing.
    zh: |-
      将下面的英文译成汉语。

      People who take up a musical instrument in middle age are often told that they have left it too late. If the aim is a career on the stage, that may be so. But adults bring advantages that children lack: they know why they are practising, and nobody is forcing them to. What they must learn to tolerate is the unfamiliar experience of being bad at something, which is the price of admission to almost everything worth doing.
  answer: 人到中年才开始学乐器，常会听人说为时已晚。如果目标是以登台演出为业，这话也许不错。但成年人拥有孩子所不具备的优势：他们知道自己为什么练习，而且没有人强迫他们。他们必须学会忍受的，是不擅长某件事这种陌生的体验，而几乎做任何值得做的事，都要先付出这样的代价。
  explanation:
    en: Turn the passive "are often told" into an active clause, and translate "the price of admission" by its sense. The four sentences are worth 3, 3, 4 and 5 marks.
    zh: 被动结构 are often told 宜译为主动句，the price of admission 宜意译。四句分别为 3 分、3 分、4 分、5 分。
  points: 15

- chapter: 小作文
  type: written
  stem:
    en: Write an email of about 100 words in English inviting Professor Hill to judge your university's English speech contest. Give the details of the event and say what the judge will do. Sign it "Li Ming".
    zh: 用英语写一封约 100 词的电子邮件，邀请 Hill 教授担任学校英语演讲比赛的评委，说明活动安排和评委的任务。署名用“Li Ming”。
  answer: |-
    Dear Professor Hill,

    On behalf of the Students' Union, I am writing to invite you to judge our annual English speech contest.

    It will be held in the Main Hall from 2 to 5 p.m. on 18 May. Twelve finalists will each speak for five minutes on "Technology and Everyday Life". We would ask you to score the speeches and offer brief comments at the end. Given your experience of teaching public speaking, your advice would mean a great deal to the contestants.

    Could you let me know by 10 May whether you are available? I look forward to your reply.

    Yours sincerely,
    Li Ming
  explanation:
    en: Award 4 marks for content (invitation, details, the judge's task), 4 for accurate and connected language, and 2 for format and a polite register.
    zh: 内容要点（发出邀请、活动安排、评委任务）4 分，语言准确连贯 4 分，格式与礼貌得体的语域 2 分。
  points: 10
  examYear: 2023

- chapter: 大作文
  type: written
  stem:
    en: |-
      Write an essay of 160 to 200 words in English on this survey of how students at one university mainly read. Describe the table, interpret it and give your comments. The figures are invented for this exercise.

      | Year | Print | Screen | Audio |
      | --- | --- | --- | --- |
      | 2015 | 62% | 35% | 3% |
      | 2025 | 28% | 55% | 17% |
    zh: |-
      根据下表（某高校学生的主要阅读方式，数据为本题虚构）用英语写一篇 160 至 200 词的短文，描述并解读表格，给出你的评论。

      | Year | Print | Screen | Audio |
      | --- | --- | --- | --- |
      | 2015 | 62% | 35% | 3% |
      | 2025 | 28% | 55% | 17% |
  answer: |-
    The table shows how students' reading habits at one university changed over a decade. The share who mainly read in print fell from 62% in 2015 to 28% in 2025. Meanwhile, screen reading rose from 35% to 55%, and audio from a mere 3% to 17%.

    Two factors help to explain the shift. The first is convenience: a phone holds a whole library, and an audiobook turns a walk across campus into reading time. The second is cost, since digital editions are usually cheaper and are often supplied free by the university. For students short of both time and money, the attraction is obvious.

    In my view, the trend is welcome as long as easier access does not lead to shallower attention. The device that delivers a book also delivers endless interruptions, and a difficult argument cannot be absorbed in fragments. Students should therefore match the medium to the purpose, using screens and audio to explore widely while setting aside quiet hours for demanding texts. What matters in the end is not how a book reaches us but how carefully we think about it.
  explanation:
    en: Award 5 marks for describing the data, 5 for interpretation, 4 for comment, and 6 for language and organisation.
    zh: 描述数据 5 分，分析原因 5 分，发表评论 4 分，语言与结构 6 分。
  points: 20
