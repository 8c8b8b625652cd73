- chapter: 马克思主义哲学
  type: single
  stem:
    en: A navigation model drafts a route in seconds, but only driving it shows whether the road is open. This illustrates that practice is
    zh: 导航模型几秒钟就能规划出路线，但道路是否畅通，只有实际走过才知道。这说明实践是
  options:
    - en: the purpose of knowledge
      zh: 认识的目的
    - en: independent of theory
      zh: 脱离理论的活动
    - en: the criterion of truth
      zh: 检验认识真理性的唯一标准
    - en: a purely mental activity
      zh: 纯粹的精神活动
  answer: C
  explanation:
    en: The example is about testing an idea. Only practice can compare an idea with reality.
    zh: 材料强调的是对认识的检验。只有实践能把主观认识同客观实际联系起来加以对照。
  points: 1
  examYear: 2022

- chapter: 马克思主义哲学
  type: single
  stem:
    en: '"A dyke of a thousand li collapses through an ant hole." Which principle does the saying express?'
    zh: “千里之堤，溃于蚁穴。”这句话蕴含的哲理是
  options:
    - en: Development is the negation of the negation
      zh: 事物的发展是否定之否定
    - en: Quantitative change leads to qualitative change
      zh: 量变积累到一定程度引起质变
    - en: Content determines form
      zh: 内容决定形式
    - en: Consciousness reacts on matter
      zh: 意识对物质具有反作用
  answer: B
  explanation:
    en: Small changes accumulate until they pass the limit within which a thing keeps its quality.
    zh: 微小的量变不断积累，一旦突破度的界限就会引起质变。
  points: 1

- chapter: 马克思主义哲学
  type: single
  stem:
    en: In Lenin's definition, the sole property of matter is
    zh: 按照列宁的物质定义，物质的唯一特性是
  options:
    - en: objective reality
      zh: 客观实在性
    - en: motion
      zh: 运动
    - en: extension in space
      zh: 广延性
    - en: divisibility
      zh: 可分性
  answer: A
  explanation:
    en: Matter exists independently of consciousness. Motion is its fundamental attribute and mode of existence.
    zh: 物质是不依赖于意识的客观实在；运动是物质的根本属性和存在方式。
  points: 1
  examYear: 2024

- chapter: 马克思主义哲学
  type: single
  stem:
    en: A doctor gives different treatments to two patients with the same fever because the causes differ. The doctor respects
    zh: 两位病人同样发热，医生因病因不同而开出不同的药方。这种做法的哲学依据是
  options:
    - en: the universality of contradiction
      zh: 矛盾的普遍性
    - en: the absoluteness of motion
      zh: 运动的绝对性
    - en: the unity of the world
      zh: 世界的统一性
    - en: the particularity of contradiction
      zh: 矛盾的特殊性
  answer: D
  explanation:
    en: Each thing has its own contradictions, so concrete problems need concrete analysis.
    zh: 不同事物的矛盾各有特点，要求具体问题具体分析。
  points: 1

- chapter: 马克思主义哲学
  type: single
  stem:
    en: Newtonian mechanics is accurate at low speeds but fails near the speed of light. This shows that
    zh: 牛顿力学在低速条件下十分精确，接近光速时却不再适用。这表明
  options:
    - en: truth has no objective content
      zh: 真理不具有客观内容
    - en: a new truth overturns all earlier truths
      zh: 新的真理会推翻以往的一切真理
    - en: every truth has conditions and limits
      zh: 任何真理都有其适用的条件和范围
    - en: whatever is useful is true
      zh: 有用的就是真理
  answer: C
  explanation:
    en: Truth is relative in scope, yet remains objectively correct within that scope.
    zh: 真理具有相对性，但在其适用范围内仍是对客观事物的正确反映。
  points: 1

- chapter: 马克思主义哲学
  type: single
  stem:
    en: The basic question of the conception of history is the relation between
    zh: 社会历史观的基本问题是
  options:
    - en: social being and social consciousness
      zh: 社会存在与社会意识的关系
    - en: productive forces and relations of production
      zh: 生产力与生产关系的关系
    - en: economic base and superstructure
      zh: 经济基础与上层建筑的关系
    - en: the individual and the masses
      zh: 个人与群众的关系
  answer: A
  explanation:
    en: The answer to it separates historical materialism from historical idealism.
    zh: 对社会存在与社会意识关系的不同回答，是划分唯物史观和唯心史观的依据。
  points: 1
  examYear: 2021

- chapter: 马克思主义哲学
  type: single
  stem:
    en: '"The flower exists only when I look at it; apart from my mind there is nothing." This view is'
    zh: “我看花时花才存在，离开我的心便没有任何事物。”这种观点属于
  options:
    - en: objective idealism
      zh: 客观唯心主义
    - en: naive materialism
      zh: 朴素唯物主义
    - en: dualism
      zh: 二元论
    - en: subjective idealism
      zh: 主观唯心主义
  answer: D
  explanation:
    en: It makes the individual mind the origin of things. Objective idealism appeals to a spirit outside the individual.
    zh: 它把个人的意识当作世界的本原；客观唯心主义则把某种客观精神当作本原。
  points: 1

- chapter: 马克思主义哲学
  type: multi
  stem:
    en: Engineers studied a river's flow for years and then built a weir that waters the plain without floods. This shows that
    zh: 工程人员多年观测水势，因势利导修筑堰坝，既灌溉了平原又避免了水患。这说明
  options:
    - en: people can recognise and use laws
      zh: 人能够认识和利用规律
    - en: people can abolish laws
      zh: 人能够消灭规律
    - en: initiative must respect objective laws
      zh: 发挥主观能动性须以尊重客观规律为前提
    - en: practice is how ideas change the world
      zh: 实践是发挥主观能动性的基本途径
  answer: ACD
  explanation:
    en: Laws are objective. People can change the conditions under which they act, but cannot create or abolish them.
    zh: 规律是客观的，人可以改变规律起作用的条件，但不能创造或消灭规律。
  points: 2
  examYear: 2026

- chapter: 马克思主义哲学
  type: multi
  stem:
    en: Which statements describe dialectical negation?
    zh: 关于辩证的否定，下列说法正确的有
  options:
    - en: It is a thing's self-negation
      zh: 它是事物的自我否定
    - en: It is a link in development
      zh: 它是事物发展的环节
    - en: It connects the new with the old
      zh: 它是新旧事物联系的环节
    - en: Its essence is sublation
      zh: 它的实质是扬弃
  answer: ABCD
  explanation:
    en: It arises from internal contradiction, and both overcomes the old and preserves what is sound in it.
    zh: 辩证否定源于事物的内部矛盾，既克服又保留，是发展和联系的环节。
  points: 2

- chapter: 马克思主义哲学
  type: multi
  stem:
    en: Which are forms of rational knowledge?
    zh: 下列属于理性认识形式的有
  options:
    - en: Concept
      zh: 概念
    - en: Mental image
      zh: 表象
    - en: Judgement
      zh: 判断
    - en: Inference
      zh: 推理
  answer: ACD
  explanation:
    en: Sensation, perception and mental images belong to perceptual knowledge.
    zh: 理性认识包括概念、判断、推理；感觉、知觉、表象属于感性认识。
  points: 2

- chapter: 马克思主义哲学
  type: multi
  stem:
    en: The relative independence of social consciousness appears in the fact that it
    zh: 社会意识的相对独立性表现在
  options:
    - en: may lag behind or run ahead of social being
      zh: 它与社会存在的发展不完全同步
    - en: inherits from earlier thought
      zh: 它的发展具有历史继承性
    - en: determines the direction of history
      zh: 它决定历史发展的方向
    - en: reacts on social being
      zh: 它对社会存在具有能动的反作用
  answer: ABD
  explanation:
    en: 'Its independence is only relative: in the end social being determines social consciousness.'
    zh: 这种独立性是相对的，归根到底是社会存在决定社会意识。
  points: 2
  examYear: 2021

- chapter: 马克思主义哲学
  type: multi
  stem:
    en: A stick in water looks bent although it is straight. Which statements about appearance and essence are correct?
    zh: 直棒插入水中，看上去却是弯的。关于现象与本质，下列说法正确的有
  options:
    - en: False appearances are subjective
      zh: 假象是主观的
    - en: False appearances also express essence
      zh: 假象也是本质的表现
    - en: Essence is grasped through appearances
      zh: 认识本质必须透过现象
    - en: Essence can be perceived directly
      zh: 本质可以被感官直接感知
  answer: BC
  explanation:
    en: A false appearance is objective, unlike an illusion, and expresses essence in a distorted way. Essence is grasped by thought.
    zh: 假象不同于错觉，它是客观的，是本质的歪曲表现；本质要靠理性思维才能把握。
  points: 2

- chapter: 马克思主义哲学
  type: multi
  stem:
    en: In historical materialism, the masses make history because they are
    zh: 人民群众是历史的创造者，这是因为人民群众是
  options:
    - en: the creators of material wealth
      zh: 社会物质财富的创造者
    - en: the creators of cultural wealth
      zh: 社会精神财富的创造者
    - en: the decisive force in social change
      zh: 社会变革的决定力量
    - en: free of historical conditions
      zh: 不受历史条件制约的力量
  answer: ABC
  explanation:
    en: Their activity is always conditioned by the economy, politics and culture of their time.
    zh: 人民群众创造历史的活动总要受到一定经济、政治和文化条件的制约。
  points: 2
  examYear: 2026

- chapter: 马克思主义哲学
  type: written
  stem:
    en: A county copied a neighbour's successful orange groves, but its colder soil ruined the crop. It then surveyed its land, trialled tea on a few plots for three years, corrected its methods and expanded. (1) Use the universality and particularity of contradiction to explain the failure. (2) Use the relation between practice and knowledge to explain the success.
    zh: 某县照搬邻县种植柑橘的经验，因当地气温偏低而失败。后来该县调查土壤气候，用三年时间小规模试种茶叶，不断改进方法，最终推广成功。（1）运用矛盾普遍性与特殊性的关系原理，分析最初失败的原因。（2）运用实践与认识的关系原理，说明后来为什么能成功。
  answer:
    en: |-
      (1) Universality resides in particularity, and each thing has its own contradictions. Experience from elsewhere must be combined with concrete analysis of local conditions. The county ignored its own climate.
      (2) Practice is the source, driving force, test and purpose of knowledge, and correct knowledge guides practice. It takes repeated cycles of practice and knowledge to understand a thing. The survey produced knowledge, the trials tested and corrected it, and the result guided the expansion.
    zh: |-
      （1）矛盾的普遍性寓于特殊性之中，不同事物的矛盾各有特点，借鉴经验必须坚持具体问题具体分析。该县忽视了本地气候的特殊性，因而失败。
      （2）实践是认识的来源、动力、检验标准和目的，正确的认识又指导实践；获得正确认识往往要经过实践、认识、再实践、再认识的多次反复。该县通过调查获得认识，通过试种检验并修正认识，再用以指导推广。
  explanation:
    en: 'Each part is worth 5 marks: 3 for the principle and 2 for applying it to the material.'
    zh: 每问 5 分，其中阐述原理 3 分，结合材料分析 2 分。
  points: 10

- chapter: 马克思主义哲学
  type: single
  stem:
    en: Computers can imitate parts of human reasoning, yet they have no social life or purposes of their own. In Marxist philosophy, artificial intelligence is
    zh: 计算机能够模拟人的部分思维活动，却没有自己的社会生活和目的。在马克思主义哲学看来，人工智能是
  options:
    - en: a new subject of social practice
      zh: 社会实践的新主体
    - en: an extension of human intelligence in material form
      zh: 人的智能的物化和延伸
    - en: proof that consciousness needs no matter
      zh: 意识可以脱离物质的证明
    - en: a complete replacement for human consciousness
      zh: 人类意识的完全替代物
  answer: B
  explanation:
    en: It is a tool produced by human practice, and lacks the social nature of consciousness.
    zh: 人工智能是人类实践创造的工具，不具备人类意识的社会性。
  points: 1
