- chapter: 旧民主主义革命时期
  type: single
  stem:
    en: Which treaty first allowed Japan to open factories in China's treaty ports?
    zh: 允许日本在中国通商口岸开设工厂的不平等条约是
  options:
    - en: The Treaty of Nanjing
      zh: 《南京条约》
    - en: The Convention of Beijing
      zh: 《北京条约》
    - en: The Boxer Protocol
      zh: 《辛丑条约》
    - en: The Treaty of Shimonoseki
      zh: 《马关条约》
  answer: D
  explanation:
    en: The 1895 treaty granted the right, reflecting the powers' shift towards exporting capital.
    zh: 1895 年的《马关条约》允许日本在华设厂，适应了列强对华资本输出的需要。
  points: 1
  examYear: 2020

- chapter: 旧民主主义革命时期
  type: single
  stem:
    en: Which Taiping document proposed railways, banks and newspapers on the Western model?
    zh: 太平天国文献中，主张仿效西方兴办铁路、银行和报馆的是
  options:
    - en: The Land System of the Heavenly Dynasty
      zh: 《天朝田亩制度》
    - en: The Exhortation to Awaken the World
      zh: 《原道醒世训》
    - en: The Ten Heavenly Commandments
      zh: 《十款天条》
    - en: The New Treatise on Government
      zh: 《资政新篇》
  answer: D
  explanation:
    en: Hong Rengan's programme of 1859 had a capitalist character. The Land System sought equal division of land.
    zh: 洪仁玕 1859 年提出的《资政新篇》具有资本主义色彩；《天朝田亩制度》主张平均分配土地。
  points: 1

- chapter: 旧民主主义革命时期
  type: single
  stem:
    en: Which event marked the failure of the Self-Strengthening Movement?
    zh: 标志着洋务运动失败的事件是
  options:
    - en: The loss of the Beiyang Fleet in the war with Japan
      zh: 甲午战争中北洋海军全军覆没
    - en: The burning of the Old Summer Palace
      zh: 圆明园被焚毁
    - en: The coup of 1898
      zh: 戊戌政变
    - en: The Wuchang Uprising
      zh: 武昌起义
  answer: A
  explanation:
    en: The defeat of 1895 showed that new technology without institutional change could not make China strong.
    zh: 1895 年的战败表明，只引进技术而不变革制度无法实现自强。
  points: 1
  examYear: 2019

- chapter: 旧民主主义革命时期
  type: multi
  stem:
    en: What did the 1911 Revolution achieve?
    zh: 辛亥革命的历史功绩有
  options:
    - en: It ended the imperial monarchy
      zh: 结束了君主专制制度
    - en: It ended China's semi-colonial status
      zh: 改变了半殖民地半封建的社会性质
    - en: It spread the idea of a democratic republic
      zh: 传播了民主共和的理念
    - en: It gave land to the peasants
      zh: 解决了农民的土地问题
  answer: AC
  explanation:
    en: It founded a republic but left the nature of society and the land system unchanged.
    zh: 辛亥革命建立了共和政体，但没有改变社会性质，也没有解决土地问题。
  points: 2

- chapter: 旧民主主义革命时期
  type: multi
  stem:
    en: The debate of 1898 between reformers and conservatives concerned whether to
    zh: 戊戌时期维新派与守旧派论战的主要问题有
  options:
    - en: overthrow the Qing by revolution
      zh: 要不要以革命手段推翻清政府
    - en: reform at all
      zh: 要不要变法
    - en: set up a parliament and a constitutional monarchy
      zh: 要不要兴民权、设议院，实行君主立宪
    - en: replace the eight-legged essay with Western learning
      zh: 要不要废八股、改科举和兴西学
  answer: BCD
  explanation:
    en: Revolution was the subject of the later debate, from 1905 to 1907, between revolutionaries and reformists.
    zh: 要不要革命是 1905 至 1907 年革命派与改良派论战的焦点。
  points: 2

- chapter: 新民主主义革命时期
  type: single
  stem:
    en: Which event is regarded as the beginning of the New Democratic Revolution?
    zh: 中国新民主主义革命的开端是
  options:
    - en: The May Fourth Movement
      zh: 五四运动
    - en: The 1911 Revolution
      zh: 辛亥革命
    - en: The May Thirtieth Movement
      zh: 五卅运动
    - en: The Nanchang Uprising
      zh: 南昌起义
  answer: A
  explanation:
    en: In 1919 the working class entered politics as an independent force.
    zh: 1919 年五四运动中，工人阶级开始以独立的姿态登上政治舞台。
  points: 1
  examYear: 2022

- chapter: 新民主主义革命时期
  type: single
  stem:
    en: Which meeting of the Communist Party first set out an anti-imperialist, anti-feudal programme of democratic revolution?
    zh: 中国共产党第一次明确提出反帝反封建民主革命纲领的会议是
  options:
    - en: The First Congress
      zh: 中共一大
    - en: The Second Congress
      zh: 中共二大
    - en: The Third Congress
      zh: 中共三大
    - en: The August 7 Meeting
      zh: 八七会议
  answer: B
  explanation:
    en: The Second Congress of 1922 adopted it as the minimum programme. The Third decided on cooperation with the Kuomintang.
    zh: 1922 年中共二大将其确定为最低纲领；中共三大决定实行国共合作。
  points: 1

- chapter: 新民主主义革命时期
  type: single
  stem:
    en: Which problems did the Zunyi Conference of January 1935 concentrate on solving?
    zh: 1935 年 1 月召开的遵义会议集中解决的是
  options:
    - en: Land policy
      zh: 土地政策问题
    - en: Military and organisational problems
      zh: 军事问题和组织问题
    - en: The united front against Japan
      zh: 抗日民族统一战线问题
    - en: The shift of work to the cities
      zh: 工作重心转向城市的问题
  answer: B
  explanation:
    en: These were decisive for the Red Army's survival. The united front policy was set at Wayaobao that December.
    zh: 军事和组织问题在当时具有决定意义；抗日民族统一战线的策略是同年 12 月瓦窑堡会议确定的。
  points: 1
  examYear: 2019

- chapter: 新民主主义革命时期
  type: multi
  stem:
    en: In 1939 Mao Zedong named which "three magic weapons" of the Chinese revolution?
    zh: 1939 年，毛泽东总结的中国革命的三大法宝是
  options:
    - en: The united front
      zh: 统一战线
    - en: Armed struggle
      zh: 武装斗争
    - en: The mass line
      zh: 群众路线
    - en: Party building
      zh: 党的建设
  answer: ABD
  explanation:
    en: They appear in "Introducing The Communist". The mass line belongs to the "living soul" of Mao Zedong Thought.
    zh: 三大法宝出自《〈共产党人〉发刊词》；群众路线是毛泽东思想活的灵魂之一。
  points: 2

- chapter: 新民主主义革命时期
  type: multi
  stem:
    en: Which were among the three decisive campaigns of 1948 and 1949?
    zh: 下列属于 1948 至 1949 年战略决战三大战役的有
  options:
    - en: The Yangtze Crossing
      zh: 渡江战役
    - en: Liaoshen
      zh: 辽沈战役
    - en: Huaihai
      zh: 淮海战役
    - en: Pingjin
      zh: 平津战役
  answer: BCD
  explanation:
    en: The three ran from September 1948 to January 1949. The Yangtze was crossed afterwards, in April.
    zh: 三大战役从 1948 年 9 月持续到 1949 年 1 月；渡江战役发生在此后的 4 月。
  points: 2

- chapter: 新民主主义革命时期
  type: written
  stem:
    en: Between 1851 and 1912 the Taipings, the Self-Strengtheners, the reformers of 1898 and the revolutionaries of 1911 each tried to save China. (1) Why did none complete the task of opposing imperialism and feudalism? (2) What was new about the revolution after 1919?
    zh: 1851 至 1912 年间，太平天国、洋务派、维新派和革命派先后探索国家的出路。（1）为什么这些探索都未能完成反帝反封建的任务？（2）1919 年以后的中国革命“新”在哪里？
  answer:
    en: |-
      (1) The peasants represented no new mode of production and had no workable programme. The Self-Strengtheners aimed to preserve the old order. The bourgeois reformers and revolutionaries were weak and prone to compromise: they lacked a thorough programme, did not mobilise the masses and had no strong party.
      (2) The working class and its party took the lead, Marxism became the guiding theory, workers and peasants were widely mobilised, and the revolution had socialism as its prospect.
    zh: |-
      （1）农民阶级不代表新的生产方式，提不出切实可行的纲领；洋务派以维护封建统治为目的；资产阶级维新派和革命派具有软弱性和妥协性，缺乏彻底的反帝反封建纲领，不能充分发动群众，也没有坚强的政党。
      （2）有了新的领导力量，即工人阶级及其政党；有了新的指导思想，即马克思主义；广泛发动了工农群众；革命的前途是社会主义。
  explanation:
    en: Part 1 is worth 6 marks, 2 for each social class. Part 2 is worth 4, and must name the change of leadership.
    zh: 第一问 6 分，每个阶级 2 分；第二问 4 分，须答出领导阶级的变化。
  points: 10
  examYear: 2021

- chapter: 新中国时期
  type: single
  stem:
    en: Which document served as a provisional constitution when the People's Republic was founded?
    zh: 新中国成立之初起临时宪法作用的文件是
  options:
    - en: On the People's Democratic Dictatorship
      zh: 《论人民民主专政》
    - en: The Outline Land Law
      zh: 《中国土地法大纲》
    - en: The Common Programme
      zh: 《共同纲领》
    - en: On Coalition Government
      zh: 《论联合政府》
  answer: C
  explanation:
    en: The Political Consultative Conference adopted it in September 1949. The first constitution followed in 1954.
    zh: 《共同纲领》于 1949 年 9 月由政协第一届全体会议通过；第一部宪法于 1954 年颁布。
  points: 1

- chapter: 新中国时期
  type: single
  stem:
    en: What marked the establishment of the basic socialist system in China?
    zh: 社会主义基本制度在我国确立的主要标志是
  options:
    - en: The basic completion of socialist transformation
      zh: 社会主义改造基本完成
    - en: The founding of the People's Republic
      zh: 中华人民共和国成立
    - en: The completion of land reform
      zh: 土地改革完成
    - en: The start of the First Five-Year Plan
      zh: 第一个五年计划开始实施
  answer: A
  explanation:
    en: By the end of 1956, agriculture, handicrafts and capitalist industry and commerce had been transformed, and public ownership dominated.
    zh: 1956 年底，对农业、手工业和资本主义工商业的改造基本完成，公有制占据主体地位。
  points: 1
  examYear: 2026

- chapter: 新中国时期
  type: single
  stem:
    en: Which Party congress made a socialist market economy the goal of economic reform?
    zh: 明确把建立社会主义市场经济体制作为经济体制改革目标的是
  options:
    - en: The Twelfth
      zh: 中共十二大
    - en: The Thirteenth
      zh: 中共十三大
    - en: The Fourteenth
      zh: 中共十四大
    - en: The Fifteenth
      zh: 中共十五大
  answer: C
  explanation:
    en: The Fourteenth Congress did so in October 1992, after Deng Xiaoping's southern talks.
    zh: 邓小平南方谈话之后，1992 年 10 月召开的中共十四大确立了这一目标。
  points: 1
  examYear: 2025

- chapter: 新中国时期
  type: multi
  stem:
    en: Which cities were among the four special economic zones set up in 1980?
    zh: 下列属于 1980 年设立的四个经济特区的有
  options:
    - en: Shenzhen
      zh: 深圳
    - en: Guangzhou
      zh: 广州
    - en: Shantou
      zh: 汕头
    - en: Xiamen
      zh: 厦门
  answer: ACD
  explanation:
    en: The fourth was Zhuhai. Guangzhou became an open coastal city in 1984.
    zh: 另一个是珠海；广州是 1984 年确定的沿海开放城市。
  points: 2
  examYear: 2024

- chapter: 新中国时期
  type: multi
  stem:
    en: The Third Plenum of the Eleventh Central Committee, in December 1978,
    zh: 1978 年 12 月召开的中共十一届三中全会
  options:
    - en: shifted the focus of work to modernisation
      zh: 决定把工作重点转移到现代化建设上来
    - en: decided on reform and opening up
      zh: 作出实行改革开放的决策
    - en: restored the line of seeking truth from facts
      zh: 重新确立了实事求是的思想路线
    - en: set out the theory of the primary stage of socialism
      zh: 系统阐述了社会主义初级阶段理论
  answer: ABC
  explanation:
    en: The theory of the primary stage was set out at the Thirteenth Congress in 1987.
    zh: 社会主义初级阶段理论是 1987 年中共十三大系统阐述的。
  points: 2
