# The demo chat of each subject. `from` is a classmate, or `teacher`. A message with `question` is
# open or answered, and an answered one may have a written `reply`.
classmates:
  - { en: Yu, zh: 小雨 }
  - { en: Wang Hao, zh: 王浩 }
  - { en: Xinyi, zh: 欣怡 }
  - { en: Zhao Min, zh: 赵敏 }
subjects:
  maths:
    - { from: 3, text: { en: 'Good evening, everyone!', zh: 老师好，同学们好！ } }
    - from: 0
      question: answered
      text: { en: Is continuity needed on both sides?, zh: 连续一定要求左右两侧都连续吗？ }
    - from: 1
      question: answered
      text: { en: Why stop at the cubic term?, zh: 为什么只展开到三次项？ }
    - from: teacher
      text: { en: Expand to the order of the denominator., zh: 分母是几阶，就展开到几阶。 }
    - { from: 1, text: { en: 'Got it, thanks!', zh: 明白了，谢谢老师！ } }
    - from: 2
      question: answered
      text: { en: Can I use L’Hôpital here instead?, zh: 这道题可以用洛必达法则吗？ }
      reply:
        en: Yes, but you would apply it three times. The expansion takes one line.
        zh: 可以，但要连用三次；泰勒展开一步就能得到结果。
    - from: 3
      question: open
      text: { en: Can I substitute equivalents inside a sum?, zh: 加减法里能用等价无穷小替换吗？ }
  politics:
    - from: 2
      question: answered
      text: { en: How does matter differ from its forms?, zh: 物质和物质的具体形态有什么区别？ }
    - from: teacher
      text: { en: One is the general and the other the particular., zh: 二者是共性与个性的关系。 }
    - from: 0
      question: answered
      text: { en: Must I quote the principle in an essay?, zh: 分析题一定要先写原理吗？ }
      reply:
        en: Yes. State the principle, apply it to the material, then conclude.
        zh: 要写。先写原理，再结合材料，最后给出结论。
    - from: 1
      question: open
      text: { en: When should I start memorising?, zh: 什么时候开始背诵比较合适？ }
  english:
    - from: 3
      question: answered
      text: { en: How do I find the main verb?, zh: 怎么快速找到主句的谓语？ }
    - from: teacher
      text:
        {
          en: Bracket the clauses first and see what is left.,
          zh: 先把从句括起来，再看剩下的部分。,
        }
    - from: 0
      question: answered
      text: { en: Is that a relative or an appositive clause?, zh: 定语从句和同位语从句怎么区分？ }
      reply:
        en: If the clause is complete without “that”, it is appositive.
        zh: 去掉 that 后从句成分仍然完整，就是同位语从句。
    - from: 2
      question: open
      text: { en: Should I read the questions first?, zh: 做阅读要先看题干吗？ }
