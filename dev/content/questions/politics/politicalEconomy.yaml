- chapter: 政治经济学
  type: single
  stem:
    en: One workshop doubles its labour productivity while the industry's stays the same. What happens to the social value that it creates in a day?
    zh: 某作坊的劳动生产率提高一倍，而部门劳动生产率不变。该作坊一天生产的商品的社会价值总量将
  options:
    - en: It halves
      zh: 减少一半
    - en: It doubles
      zh: 增加一倍
    - en: It stays the same
      zh: 保持不变
    - en: It quadruples
      zh: 增至四倍
  answer: B
  explanation:
    en: Unit value depends on socially necessary labour time, which is unchanged, and output doubles.
    zh: 单位商品的价值量由社会必要劳动时间决定，保持不变；产量翻倍，价值总量随之翻倍。
  points: 1
  examYear: 2025

- chapter: 政治经济学
  type: single
  stem:
    en: A firm advances capital of 200, with an organic composition of 3:1, and its product is worth 275. All constant capital is used up. What is the rate of surplus value?
    zh: 某企业预付资本 200 万元，资本有机构成为 3:1，不变资本的价值全部转移，产品价值为 275 万元。其剩余价值率是
  options: [37.5%, 50%, 75%, 150%]
  answer: D
  explanation:
    en: Variable capital is 50 and surplus value is 75, so the rate is 75 / 50 = 150%. The rate of profit is 37.5%.
    zh: 可变资本为 50 万元，剩余价值为 75 万元，剩余价值率为 75 / 50 = 150%；37.5% 是利润率。
  points: 1
  examYear: 2026

- chapter: 政治经济学
  type: single
  stem:
    en: A shop delivers a refrigerator today and the buyer settles the debt three months later. At settlement, money serves as
    zh: 商店今天交付冰箱，顾客三个月后付清欠款。付款时货币执行的职能是
  options:
    - en: a measure of value
      zh: 价值尺度
    - en: a means of payment
      zh: 支付手段
    - en: a means of circulation
      zh: 流通手段
    - en: a store of value
      zh: 贮藏手段
  answer: B
  explanation:
    en: Money that settles a debt is a means of payment. As a means of circulation it changes hands together with the goods.
    zh: 货币用于清偿债务时执行支付手段职能；流通手段的特点是一手交钱、一手交货。
  points: 1
  examYear: 2023

- chapter: 政治经济学
  type: single
  stem:
    en: In Marx's analysis, money can become capital only when
    zh: 按照马克思的分析，货币转化为资本的前提是
  options:
    - en: paper money replaces coin
      zh: 纸币取代铸币
    - en: goods sell above their value
      zh: 商品高于价值出售
    - en: labour power becomes a commodity
      zh: 劳动力成为商品
    - en: machines replace hand tools
      zh: 机器取代手工工具
  answer: C
  explanation:
    en: Only the use of labour power creates more value than it costs. Unequal exchange merely redistributes value.
    zh: 只有劳动力的使用能创造出大于自身价值的价值，不等价交换只能改变价值的分配。
  points: 1

- chapter: 政治经济学
  type: single
  stem:
    en: Productivity rises across society and wage goods become cheaper, while the working day is unchanged. Capitalists as a whole gain
    zh: 社会劳动生产率普遍提高，生活资料价值下降，而工作日长度不变。资本家普遍获得的是
  options:
    - en: absolute surplus value
      zh: 绝对剩余价值
    - en: extra surplus value
      zh: 超额剩余价值
    - en: monopoly profit
      zh: 垄断利润
    - en: relative surplus value
      zh: 相对剩余价值
  answer: D
  explanation:
    en: Necessary labour time shortens and surplus labour time grows. Extra surplus value goes only to firms that innovate first.
    zh: 必要劳动时间缩短，剩余劳动时间相应延长。超额剩余价值只由率先改进技术的个别企业获得。
  points: 1
  examYear: 2026

- chapter: 政治经济学
  type: multi
  stem:
    en: Which outlays of a bakery are both constant capital and circulating capital?
    zh: 某面包厂的下列支出中，既属于不变资本又属于流动资本的有
  options:
    - en: Ovens
      zh: 购置烤炉
    - en: Flour
      zh: 购买面粉
    - en: Wages
      zh: 支付工资
    - en: Fuel
      zh: 购买燃料
  answer: BD
  explanation:
    en: Flour and fuel transfer their whole value in one production period. Ovens are fixed capital and wages are variable capital.
    zh: 面粉和燃料的价值在一次生产过程中全部转移。烤炉属于固定资本，工资属于可变资本。
  points: 2
  examYear: 2026

- chapter: 政治经济学
  type: multi
  stem:
    en: Which statements describe the dual character of the labour that produces commodities?
    zh: 关于生产商品的劳动的二重性，下列说法正确的有
  options:
    - en: Concrete labour creates use value
      zh: 具体劳动创造使用价值
    - en: Abstract labour forms value
      zh: 抽象劳动形成价值
    - en: They are two aspects of one process
      zh: 二者是同一劳动过程的两个方面
    - en: Concrete labour is the only source of use value
      zh: 具体劳动是使用价值的唯一源泉
  answer: ABC
  explanation:
    en: The two occur in the same act of labour. Natural materials are also a source of use value.
    zh: 二者统一于同一劳动过程。使用价值的源泉除具体劳动外还有自然物质。
  points: 2
  examYear: 2025

- chapter: 政治经济学
  type: multi
  stem:
    en: The law of value operates through prices that fluctuate around value. Its effects include
    zh: 价值规律通过价格围绕价值波动发挥作用，其作用和后果包括
  options:
    - en: allocating labour among industries
      zh: 调节劳动在各部门之间的分配
    - en: stimulating productivity
      zh: 刺激社会生产力的发展
    - en: preventing any waste of resources
      zh: 杜绝社会资源的浪费
    - en: widening income differences
      zh: 导致收入分化
  answer: ABD
  explanation:
    en: Its regulation is spontaneous and comes after the event, so it can waste resources.
    zh: 价值规律的调节具有自发性和滞后性，可能造成社会资源的浪费。
  points: 2

- chapter: 政治经济学
  type: multi
  stem:
    en: Once an average rate of profit has formed,
    zh: 平均利润率形成以后
  options:
    - en: equal capitals tend to earn equal profits
      zh: 等量资本大体获得等量利润
    - en: the law of value stops operating
      zh: 价值规律不再起作用
    - en: prices fluctuate around prices of production
      zh: 市场价格围绕生产价格波动
    - en: total profit exceeds total surplus value
      zh: 利润总额大于剩余价值总额
  answer: AC
  explanation:
    en: Competition between industries only redistributes surplus value. The totals stay equal and the law of value changes form.
    zh: 部门间的竞争只是重新分配剩余价值，利润总额仍等于剩余价值总额，价值规律只是改变了作用形式。
  points: 2
  examYear: 2026

- chapter: 科学社会主义
  type: single
  stem:
    en: Which two discoveries, according to Engels, turned socialism from a utopia into a science?
    zh: 恩格斯认为，使社会主义从空想变为科学的两大发现是
  options:
    - en: Dialectics and the labour theory of value
      zh: 辩证法和劳动价值论
    - en: Class struggle and the theory of the state
      zh: 阶级斗争学说和国家学说
    - en: Historical materialism and the theory of surplus value
      zh: 唯物史观和剩余价值学说
    - en: The theory of knowledge and the theory of crisis
      zh: 认识论和经济危机理论
  answer: C
  explanation:
    en: The first explains how society develops; the second explains how capitalist production works.
    zh: 唯物史观揭示了人类社会发展的一般规律，剩余价值学说揭示了资本主义生产的秘密。
  points: 1

- chapter: 科学社会主义
  type: multi
  stem:
    en: Who were the main utopian socialists of the early nineteenth century?
    zh: 19 世纪初期空想社会主义的主要代表人物有
  options:
    - en: Ricardo
      zh: 李嘉图
    - en: Saint-Simon
      zh: 圣西门
    - en: Fourier
      zh: 傅立叶
    - en: Owen
      zh: 欧文
  answer: BCD
  explanation:
    en: Their ideas are the direct source of scientific socialism. Ricardo was a classical political economist.
    zh: 圣西门、傅立叶、欧文的学说是科学社会主义的直接思想来源；李嘉图是古典政治经济学家。
  points: 2
  examYear: 2024

- chapter: 政治经济学
  type: single
  stem:
    en: In Marx's theory, the root cause of capitalist economic crises is the contradiction between
    zh: 按照马克思主义的观点，资本主义经济危机爆发的根本原因是
  options:
    - en: socialised production and private ownership of the means of production
      zh: 生产社会化与生产资料资本主义私人占有之间的矛盾
    - en: use value and value
      zh: 使用价值与价值之间的矛盾
    - en: industrial and banking capital
      zh: 产业资本与银行资本之间的矛盾
    - en: money supply and money demand
      zh: 货币供给与货币需求之间的矛盾
  answer: A
  explanation:
    en: This is the basic contradiction of capitalism, and it shows itself as relative overproduction.
    zh: 这是资本主义的基本矛盾，它导致生产相对过剩的危机。
  points: 1

- chapter: 政治经济学
  type: multi
  stem:
    en: Which functional forms does industrial capital take in its circuit?
    zh: 产业资本在循环过程中依次采取的职能形式有
  options:
    - en: Money capital
      zh: 货币资本
    - en: Productive capital
      zh: 生产资本
    - en: Commodity capital
      zh: 商品资本
    - en: Loan capital
      zh: 借贷资本
  answer: ABC
  explanation:
    en: They correspond to purchase, production and sale. Loan capital is a separate kind of capital.
    zh: 三者分别对应购买、生产、售卖三个阶段；借贷资本是独立的资本形式。
  points: 2
  examYear: 2024
