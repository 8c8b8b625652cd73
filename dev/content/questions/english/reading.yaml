- chapter: 阅读理解
  passage: |-
    When the town of Marlow Bay abolished library fines, critics predicted empty shelves. Without a penalty, they reasoned, nobody would bother to bring anything back. Two years on, books are returned about a day later on average, but fewer disappear for good, and borrowing in the poorest districts has risen by a fifth.

    The result is less puzzling than it seems. A fine is meant to be a deterrent, but it works differently on different people. Comfortable borrowers treat it as a modest rental fee, which relieves them of any guilt. For those on tight budgets, a growing debt is a reason to avoid the building altogether, and the overdue book stays away with them. The library thus loses both the volume and the reader.

    Nor were fines the financial lifeline that their defenders imagined. Once the hours spent collecting small sums and settling disputes were counted, the system barely paid for itself. Staff now spend that time running reading groups.

    It would be rash, however, to conclude that rules are unnecessary. Marlow Bay still suspends borrowing when an item is a month late, and restores it the moment the item comes back. Waiting lists for bestsellers have also lengthened slightly. The lesson is a narrower one: an institution should ask what a penalty actually makes people do, instead of assuming that it does what its designers intended.
  points: 2
  examYear: 2024
  questions:
    - type: single
      stem: Critics of the new policy expected that ____.
      options:
        - poorer residents would stop reading
        - staff would lose their jobs
        - the library would buy fewer books
        - borrowed books would not be returned
      answer: D
      explanation:
        en: 'Paragraph 1: they thought that "nobody would bother to bring anything back".'
        zh: 细节题。首段指出，批评者认为没有罚款就没人还书。
    - type: single
      stem: According to Paragraph 2, well-off borrowers tend to see a fine as ____.
      options:
        - a source of lasting shame
        - a reason to avoid the library
        - an unfair tax on the poor
        - the price of keeping a book longer
      answer: D
      explanation:
        en: They treat it as "a modest rental fee". Avoiding the library is the reaction of poorer borrowers.
        zh: 细节题。宽裕的读者把罚款看作 a modest rental fee；回避图书馆的是拮据的读者。
    - type: single
      stem: The word "lifeline" in Paragraph 3 is closest in meaning to ____.
      options: [hidden burden, strict limit, essential support, long tradition]
      answer: C
      explanation:
        en: Defenders imagined that the library depended on the money, whereas the system "barely paid for itself".
        zh: 词义题。支持者以为罚款是重要的经济支柱，实际上它只够勉强抵消成本。
    - type: single
      stem: It can be inferred from the last paragraph that the library ____.
      options:
        - plans to bring fines back
        - still gives borrowers a reason to return books
        - bans late borrowers permanently
        - has stopped lending bestsellers
      answer: B
      explanation:
        en: Borrowing is suspended until the item comes back, which is an incentive without a debt.
        zh: 推断题。逾期一个月即暂停借阅，归还后立即恢复，说明仍有促使还书的机制。
    - type: single
      stem: Which statement best expresses the main idea?
      options:
        - Public services work best without rules.
        - Libraries need new sources of income.
        - Penalties should be judged by their real effects.
        - Readers are less honest than they were.
      answer: C
      explanation:
        en: The last sentence draws this lesson, and the author expressly denies that rules are unnecessary.
        zh: 主旨题。末句点明应考察惩罚的实际效果；作者明确否认了“不需要规则”。

- chapter: 阅读理解
  passage: |-
    Science advances by discovering what is false as well as what is true, yet its journals show a marked taste for good news. A study finding that a treatment works is far more likely to be printed than an equally careful one finding that it does not. Researchers, whose careers depend on publication, learn to leave disappointing results in the drawer.

    The damage goes beyond wasted effort. Suppose twenty teams test the same useless drug. By chance alone, one may obtain an impressive result. If only that team publishes, a doctor who conscientiously reads every available paper will be misled, although no one has told a lie.

    Some journals now offer a remedy known as the registered report. Authors submit their question and method before collecting any data, and editors commit to publishing the outcome, whatever it may be. Reviewers' advice thus arrives while it can still improve the experiment. Unsurprisingly, such papers confirm their hypotheses much less often than conventional ones do.

    Sceptics worry that the format will put curiosity in a straitjacket, since many discoveries begin with an accident. But nothing prevents authors from reporting a surprise; they must merely label it as one. The more serious obstacle lies elsewhere. As long as universities promote people for striking findings, young scientists will hesitate to promise in advance to publish dull ones. Journals can open the door, but employers must make it safe to walk through.
  points: 2
  examYear: 2026
  questions:
    - type: single
      stem: Researchers leave some results "in the drawer" because such results ____.
      options:
        - come from careless work
        - need to be kept secret
        - are costly to analyse
        - are hard to get published
      answer: D
      explanation:
        en: Paragraph 1 says that negative findings are less likely to be printed even when equally careful.
        zh: 细节题。首段指出，否定性的结果即使同样严谨也较难发表。
    - type: single
      stem: The example of the twenty teams shows that ____.
      options:
        - honest reports can add up to a false picture
        - doctors seldom read research papers
        - fraud is common in drug testing
        - competition speeds up discovery
      answer: A
      explanation:
        en: The doctor is misled "although no one has told a lie", because publication is selective.
        zh: 例证题。没有人撒谎，医生却被误导，说明选择性发表会歪曲整体图景。
    - type: single
      stem: A registered report differs from a conventional paper in that it ____.
      options:
        - is not examined by reviewers
        - must confirm its hypothesis
        - is accepted before its results are known
        - requires a larger amount of data
      answer: C
      explanation:
        en: Editors commit to publication on the basis of the question and method alone.
        zh: 细节题。编辑仅根据研究问题和方法就承诺发表，此时尚未收集数据。
    - type: single
      stem: The author regards the sceptics' worry as ____.
      options:
        - largely unfounded
        - deeply alarming
        - fully justified
        - deliberately dishonest
      answer: A
      explanation:
        en: The author replies that "nothing prevents authors from reporting a surprise", without questioning the sceptics' motives.
        zh: 态度题。作者以“并不妨碍报告意外发现”加以反驳，但没有质疑其动机。
    - type: single
      stem: The last sentence suggests that universities should ____.
      options:
        - launch journals of their own
        - hire more young scientists
        - tighten laboratory safety
        - change how they reward researchers
      answer: D
      explanation:
        en: The obstacle is promotion for striking findings, so employers must change that incentive.
        zh: 推断题。障碍在于高校凭引人注目的成果晋升人员，因此需要改变评价机制。

- chapter: 阅读理解
  passage: |-
    Few promises are as popular with mayors as a million new trees. Trees cool streets, soak up storm water and photograph well, and a round number fits neatly on a campaign poster. What the poster omits is that planting is the cheapest moment in a tree's life.

    A young street tree faces compacted soil, reflected heat and careless drivers. Without regular watering in its first summers, it may well die long before it casts useful shade. Since most of the benefit comes from large, mature crowns, a city that fells one old oak and plants three saplings has improved its statistics while making its residents hotter for decades.

    Budgets encourage the mistake. Planting counts as investment and attracts donors; pruning and watering count as running costs and are the first to be cut. Some councils hand the work to volunteers, but spare time is unevenly distributed. Trees then flourish in prosperous districts, which were leafy already, and wither where shade is needed most.

    A few cities have begun to keep score differently. They measure the share of each neighbourhood covered by leaves, and pay contractors in full only for trees that are alive after five years. Such targets make for duller speeches, and will be met, if at all, under some future mayor. But that is the nature of the enterprise. An urban forest is less like a monument, finished on the day it is unveiled, than like a school, which must be paid for every year.
  points: 2
  questions:
    - type: single
      stem: According to Paragraph 1, tree-planting promises tend to ignore ____.
      options:
        - the cooling effect of trees
        - the expense that follows planting
        - the opinions of voters
        - the risk of flooding
      answer: B
      explanation:
        en: Planting is "the cheapest moment in a tree's life", so the larger costs come later.
        zh: 细节题。栽种是树木一生中花钱最少的时刻，言下之意是后续开支被忽略了。
    - type: single
      stem: The old oak is mentioned to show that ____.
      options:
        - old trees are a danger to drivers
        - the number of trees is a poor measure of benefit
        - native species grow too slowly
        - saplings need less water
      answer: B
      explanation:
        en: The count rises from one to three while the shade shrinks.
        zh: 例证题。树的数量由一变三，树荫却减少了，可见数量不能反映效益。
    - type: single
      stem: Relying on volunteers may ____.
      options:
        - widen the gap between neighbourhoods
        - drive donors away
        - increase running costs
        - damage trees in wealthy areas
      answer: A
      explanation:
        en: Trees flourish in districts that were leafy already and wither where they are needed most.
        zh: 推断题。富裕街区的树更茂盛，最需要树荫的地方却枯萎，差距因而扩大。
    - type: single
      stem: Some cities delay full payment to contractors in order to ____.
      options:
        - leave the bill to a future mayor
        - encourage faster planting
        - make them responsible for the trees' survival
        - raise money for schools
      answer: C
      explanation:
        en: Full payment is made only for trees that are alive after five years.
        zh: 细节题。只有五年后仍存活的树才全额付款，目的是让承包商对成活负责。
    - type: single
      stem: Which is the best title for the text?
      options:
        - Planting Is Only the Beginning
        - 'A Million Trees: A Promise Kept'
        - Why Cities Need More Monuments
        - Volunteers to the Rescue
      answer: A
      explanation:
        en: Every paragraph argues that long-term care matters more than planting.
        zh: 主旨题。全文围绕“长期养护比栽种更重要”展开。
