- chapter: 线性表
  type: single
  stem:
    en: |-
      What is the time complexity of this code?

      ```c
      int count = 0;
      for (int i = 1; i < n; i *= 2)
          for (int j = 0; j < i; j++)
              count++;
      ```
    zh: |-
      下列程序段的时间复杂度是

      ```c
      int count = 0;
      for (int i = 1; i < n; i *= 2)
          for (int j = 0; j < i; j++)
              count++;
      ```
  options: [$O(n)$, $O(\log n)$, $O(n\log n)$, $O(n^2)$]
  answer: A
  explanation:
    en: The inner statement runs $1+2+4+\dots<2n$ times in total.
    zh: 内层语句的总执行次数为 $1+2+4+\dots<2n$。
  points: 2
  examYear: 2019

- chapter: 线性表
  type: single
  stem:
    en: |-
      The list starting at p is 1 → 2 → 3 → 4 → 5. What is the list after this code runs?

      ```c
      Node *q = p->next;
      p->next = q->next;
      q->next = p->next->next;
      p->next->next = q;
      ```
    zh: |-
      指针 p 指向单链表 1 → 2 → 3 → 4 → 5 的首结点。执行下列语句后，链表变为

      ```c
      Node *q = p->next;
      p->next = q->next;
      q->next = p->next->next;
      p->next->next = q;
      ```
  options:
    - 1 → 3 → 4 → 2 → 5
    - 1 → 3 → 2 → 4 → 5
    - 2 → 1 → 3 → 4 → 5
    - 1 → 3 → 4 → 5
  answer: B
  explanation:
    en: The first two statements unlink node 2. The last two insert it after node 3.
    zh: 前两条语句摘下结点 2，后两条语句把它插到结点 3 之后。
  points: 2

- chapter: 线性表
  type: written
  stem:
    en: An array holds n distinct integers in ascending order. Design an algorithm, as efficient as possible in time and space, that counts the pairs of elements whose sum is s. Give the idea, C code and the complexity.
    zh: 数组中按升序存放 n 个互不相同的整数。设计一个在时间和空间上尽可能高效的算法，统计和为 s 的元素对的个数。要求给出设计思想、C 语言代码和复杂度。
  answer:
    en: |-
      Start an index at each end. If the sum is too small, the left element can pair with nothing that remains, so skip it. If it is too large, skip the right element. Time is $O(n)$ and space is $O(1)$.

      ```c
      int countPairs(int a[], int n, int s) {
          int i = 0, j = n - 1, count = 0;
          while (i < j) {
              long long sum = (long long)a[i] + a[j];
              if (sum == s) count++;
              if (sum <= s) i++;
              else j--;
          }
          return count;
      }
      ```
    zh: |-
      设两个下标分别指向数组两端。若和偏小，左端元素不可能与余下的任何元素配对，将其跳过；若和偏大，则跳过右端元素。时间复杂度为 $O(n)$，空间复杂度为 $O(1)$。

      ```c
      int countPairs(int a[], int n, int s) {
          int i = 0, j = n - 1, count = 0;
          while (i < j) {
              long long sum = (long long)a[i] + a[j];
              if (sum == s) count++;
              if (sum <= s) i++;
              else j--;
          }
          return count;
      }
      ```
  explanation:
    en: 'Each step discards one element. Marks: idea 4, code 7, complexity 2. A correct quadratic algorithm earns at most 8.'
    zh: 每一步排除一个元素。评分：设计思想 4 分，代码 7 分，复杂度 2 分；正确的平方级算法最多得 8 分。
  points: 13
  examYear: 2019

- chapter: 栈队列和数组
  type: single
  stem:
    en: The elements 1 to 5 are pushed onto a stack in order, with pops allowed at any time. Which output is impossible?
    zh: 元素 1 至 5 依次入栈，其间可随时出栈。不可能得到的出栈序列是
  options: ['2, 4, 3, 5, 1', '3, 2, 5, 4, 1', '1, 4, 5, 3, 2', '3, 5, 2, 4, 1']
  answer: D
  explanation:
    en: After 3 and 5 are popped, 4 lies above 2 and must leave first.
    zh: 3 和 5 出栈后，4 位于 2 之上，必须先于 2 出栈。
  points: 2

- chapter: 栈队列和数组
  type: single
  stem:
    en: The lower triangle of a 10 × 10 symmetric matrix, with indices from 1, is stored row by row in an array indexed from 0. Which index holds $a_{4,8}$?
    zh: 将 10 × 10 对称矩阵（行列下标从 1 开始）的下三角部分按行优先存入下标从 0 开始的数组，则 $a_{4,8}$ 对应的数组下标是
  options: ['31', '32', '37', '39']
  answer: A
  explanation:
    en: It is stored as $a_{8,4}$, after 28 elements of the first seven rows and 3 of its own row.
    zh: 该元素按 $a_{8,4}$ 存放，前 7 行共 28 个元素，本行在它之前还有 3 个。
  points: 2

- chapter: 树与二叉树
  type: single
  stem:
    en: |-
      What is the postorder traversal of this binary tree?

      ![Root a has children b and c; b has children d and e; e has left child g; c has right child f](binary-tree.png)
    zh: |-
      下图所示二叉树的后序遍历序列是

      ![根 a 的孩子为 b、c，b 的孩子为 d、e，e 的左孩子为 g，c 的右孩子为 f](binary-tree.png)
  options: [d b g e a c f, d g e b f c a, g d e f b c a, d e g b f c a]
  answer: B
  explanation:
    en: Visit the left subtree (d g e b), the right subtree (f c) and then the root.
    zh: 先遍历左子树（d g e b），再遍历右子树（f c），最后访问根。
  points: 2
  examYear: 2026

- chapter: 树与二叉树
  type: single
  stem:
    en: How many leaves does a complete binary tree with 1,000 nodes have?
    zh: 含 1000 个结点的完全二叉树的叶结点个数是
  options: ['489', '499', '500', '501']
  answer: C
  explanation:
    en: In level order the last node with a child is number 500, so nodes 501 to 1000 are leaves.
    zh: 按层序编号，最后一个分支结点是 500 号，501 至 1000 号都是叶结点。
  points: 2

- chapter: 树与二叉树
  type: fill
  stem:
    en: A Huffman tree is built for the weights 2, 3, 6, 8, 10 and 15. It has ____ nodes and its weighted path length is ____.
    zh: 以权值 2、3、6、8、10、15 构造哈夫曼树，该树共有 ____ 个结点，带权路径长度为 ____。
  answer: ['11', '104']
  explanation:
    en: Five merges create nodes of weight 5, 11, 18, 26 and 44. Their sum, 104, is the weighted path length.
    zh: 5 次合并依次得到权值为 5、11、18、26、44 的结点，其和 104 即带权路径长度。
  points: 4
  examYear: 2020

- chapter: 图
  type: single
  stem:
    en: |-
      Dijkstra's algorithm starts from a. In which order are the other vertices finalised?

      ![Edge weights: ab 4, ac 2, bc 1, bd 5, cd 8, ce 10, de 2, df 6, ef 3](weighted-graph.png)
    zh: |-
      对下图从顶点 a 出发执行 Dijkstra 算法，依次确定最短路径的顶点是

      ![各边权值：ab 4，ac 2，bc 1，bd 5，cd 8，ce 10，de 2，df 6，ef 3](weighted-graph.png)
  options: ['b, c, d, e, f', 'c, b, d, e, f', 'c, b, e, d, f', 'c, b, d, f, e']
  answer: B
  explanation:
    en: The shortest distances are c 2, b 3, d 8, e 10 and f 13, and vertices are finalised in that order.
    zh: 最短距离依次为 c 2、b 3、d 8、e 10、f 13，算法按距离递增的次序确定各顶点。
  points: 2
  examYear: 2026

- chapter: 图
  type: fill
  stem:
    en: |-
      A minimum spanning tree of this graph has total weight ____. The third edge that Kruskal's algorithm selects has weight ____.

      ![Edge weights: ab 4, ac 2, bc 1, bd 5, cd 8, ce 10, de 2, df 6, ef 3](weighted-graph.png)
    zh: |-
      下图的最小生成树的权值之和为 ____，Kruskal 算法选中的第三条边的权值为 ____。

      ![各边权值：ab 4，ac 2，bc 1，bd 5，cd 8，ce 10，de 2，df 6，ef 3](weighted-graph.png)
  answer: ['13', '2']
  explanation:
    en: Take bc (1), ac (2), de (2) and ef (3), skip ab because it closes a cycle, then take bd (5).
    zh: 依次选 bc（1）、ac（2）、de（2）、ef（3），ab 构成回路而舍去，再选 bd（5）。
  points: 4
  examYear: 2025

- chapter: 图
  type: single
  stem:
    en: A directed graph has the edges a→b, a→c, b→d, c→d and c→e. How many topological orders does it have?
    zh: 有向图的边为 a→b、a→c、b→d、c→d、c→e，其不同的拓扑序列的个数是
  options: ['2', '3', '4', '5']
  answer: D
  explanation:
    en: They are abcde, abced, acbde, acbed and acebd.
    zh: 分别为 abcde、abced、acbde、acbed、acebd。
  points: 2
  examYear: 2025

- chapter: 查找
  type: single
  stem:
    en: The keys 15, 22, 8, 30 and 11 are inserted into an empty table of 7 slots with hash function key mod 7 and linear probing. What is the average length of a successful search?
    zh: 将关键字 15、22、8、30、11 依次插入长度为 7 的空散列表，散列函数为 key mod 7，用线性探测法处理冲突。查找成功的平均查找长度是
  options: ['2.2', '2.4', '2.6', '3']
  answer: A
  explanation:
    en: The keys land in slots 1 to 5 after 1, 2, 3, 3 and 2 probes, so the average is 11 / 5.
    zh: 各关键字依次存入 1 至 5 号位置，比较次数为 1、2、3、3、2，平均为 11 / 5。
  points: 2

- chapter: 查找
  type: single
  stem:
    en: The keys 30, 20, 50, 40, 60 and 35 are inserted in order into an empty AVL tree. Which key is the root?
    zh: 将关键字 30、20、50、40、60、35 依次插入初始为空的平衡二叉树，最终根结点的关键字是
  options: ['30', '35', '40', '50']
  answer: C
  explanation:
    en: Inserting 35 unbalances 30 through the left subtree of its right child. A right-left rotation lifts 40 to the root.
    zh: 插入 35 后结点 30 失衡，属于 RL 型，先右旋再左旋后 40 成为根。
  points: 2
  examYear: 2024

- chapter: 排序
  type: single
  stem:
    en: Bottom-up heap construction turns 4, 9, 3, 12, 7, 15, 6 into which max-heap?
    zh: 用自底向上的方法将序列 4, 9, 3, 12, 7, 15, 6 建成大根堆，结果是
  options:
    - 15, 12, 4, 9, 7, 3, 6
    - 15, 9, 12, 4, 7, 3, 6
    - 15, 12, 9, 7, 6, 4, 3
    - 15, 12, 6, 9, 7, 3, 4
  answer: D
  explanation:
    en: Swap 3 with 15 and 9 with 12. Then sift 4 down, past 15 and past 6.
    zh: 先交换 3 与 15、9 与 12，再将 4 向下调整，依次与 15、6 交换。
  points: 2

- chapter: 排序
  type: single
  stem:
    en: Which sort is stable and takes $O(n\log n)$ time in the worst case?
    zh: 下列排序算法中，稳定且最坏时间复杂度为 $O(n\log n)$ 的是
  options:
    - en: Heapsort
      zh: 堆排序
    - en: Quicksort
      zh: 快速排序
    - en: Merge sort
      zh: 归并排序
    - en: Insertion sort
      zh: 直接插入排序
  answer: C
  explanation:
    en: Heapsort and quicksort are unstable, and insertion sort is quadratic in the worst case.
    zh: 堆排序和快速排序不稳定，直接插入排序的最坏时间复杂度为平方级。
  points: 2

- chapter: 排序
  type: single
  stem:
    en: An external sort has 100 initial runs. What is the smallest merge order that finishes in 3 passes?
    zh: 外部排序生成了 100 个初始归并段。若要求 3 趟归并完成排序，归并路数至少为
  options: ['5', '6', '7', '10']
  answer: A
  explanation:
    en: Three passes of a $k$-way merge combine $k^3$ runs, and $4^3<100\le 5^3$.
    zh: 3 趟 $k$ 路归并最多可合并 $k^3$ 个归并段，而 $4^3<100\le 5^3$。
  points: 2
  examYear: 2020
