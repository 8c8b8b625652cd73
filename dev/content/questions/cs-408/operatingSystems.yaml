- chapter: 概述
  type: single
  stem:
    en: Which instruction can run in user mode?
    zh: 下列指令中，可以在用户态执行的是
  options:
    - en: Disabling interrupts
      zh: 关中断指令
    - en: A trap instruction
      zh: 陷入指令
    - en: Loading the page table base register
      zh: 设置页表基址寄存器的指令
    - en: Halting the processor
      zh: 停机指令
  answer: B
  explanation:
    en: A user program executes a trap to request a system call. The others are privileged.
    zh: 用户程序通过陷入指令发起系统调用，其余都是特权指令。
  points: 2
  examYear: 2021

- chapter: 进程管理
  type: single
  stem:
    en: |-
      Under preemptive shortest-remaining-time scheduling, what is the average turnaround time of these processes?

      | Process | Arrival | Run time |
      | --- | --- | --- |
      | P1 | 0 | 8 |
      | P2 | 1 | 4 |
      | P3 | 2 | 1 |
      | P4 | 4 | 5 |
    zh: |-
      采用抢占式的最短剩余时间优先调度算法，下列进程的平均周转时间是

      | 进程 | 到达时刻 | 运行时间 |
      | --- | --- | --- |
      | P1 | 0 | 8 |
      | P2 | 1 | 4 |
      | P3 | 2 | 1 |
      | P4 | 4 | 5 |
  options: ['3.25', '7.75', '9.5', '10.25']
  answer: B
  explanation:
    en: P3 finishes at 3, P2 at 6, P4 at 11 and P1 at 18. The turnaround times 1, 5, 7 and 18 average 7.75.
    zh: P3、P2、P4、P1 分别在时刻 3、6、11、18 完成，周转时间为 1、5、7、18，平均为 7.75。
  points: 2

- chapter: 进程管理
  type: single
  stem:
    en: Four processes need at most 3, 4, 4 and 5 units of one resource. What is the smallest number of units that rules out deadlock?
    zh: 4 个进程对某类资源的最大需求分别为 3、4、4、5 个。保证不发生死锁的最少资源数是
  options: ['5', '12', '13', '16']
  answer: C
  explanation:
    en: At worst each holds one fewer than it needs, 12 in all. One more unit lets a process finish.
    zh: 最坏情况下每个进程都差 1 个，共占用 12 个；再多 1 个即可使某个进程完成。
  points: 2
  examYear: 2021

- chapter: 进程管理
  type: single
  stem:
    en: |-
      If every call succeeds, how many processes exist after this code, counting the original?

      ```c
      if (fork() == 0)
          fork();
      fork();
      ```
    zh: |-
      若每次调用都成功，执行下列代码后共有多少个进程（含最初的进程）？

      ```c
      if (fork() == 0)
          fork();
      fork();
      ```
  options: ['3', '4', '6', '8']
  answer: C
  explanation:
    en: Only the first child runs the second call, making 3 processes. The last call doubles them.
    zh: 只有第一个子进程执行第二次调用，此时共 3 个进程；最后一次调用使进程数翻倍。
  points: 2

- chapter: 进程管理
  type: written
  stem:
    en: A producer puts integers into a buffer of N slots. One consumer removes only odd numbers and another only even numbers. Only one process may use the buffer at a time. Define the semaphores and write the three processes with P and V operations.
    zh: 生产者向含 N 个单元的缓冲区放入整数，一个消费者只取奇数，另一个只取偶数，缓冲区须互斥访问。请定义信号量，并用 P、V 操作描述三个进程。
  answer:
    en: |-
      The semaphore mutex guards the buffer, empty counts free slots, and odd and even count the numbers of each kind. Each process repeats its steps forever.

      ```
      mutex = 1, empty = N, odd = 0, even = 0

      producer:
          x = produce();
          P(empty); P(mutex); put(x); V(mutex);
          if (x % 2) V(odd); else V(even);
      oddConsumer:
          P(odd); P(mutex); takeOdd();
          V(mutex); V(empty);
      evenConsumer:
          P(even); P(mutex); takeEven();
          V(mutex); V(empty);
      ```
    zh: |-
      信号量 mutex 用于互斥访问缓冲区，empty 表示空单元数，odd 和 even 分别表示奇数和偶数的个数。各进程循环执行下列操作。

      ```
      mutex = 1, empty = N, odd = 0, even = 0

      producer:
          x = produce();
          P(empty); P(mutex); put(x); V(mutex);
          if (x % 2) V(odd); else V(even);
      oddConsumer:
          P(odd); P(mutex); takeOdd();
          V(mutex); V(empty);
      evenConsumer:
          P(even); P(mutex); takeEven();
          V(mutex); V(empty);
      ```
  explanation:
    en: 'Wait on the counting semaphore before the mutex, or the processes can deadlock. Marks: semaphores 2, each process 2.'
    zh: 须先对同步信号量执行 P 操作，再申请互斥信号量，否则可能死锁。评分：信号量 2 分，每个进程 2 分。
  points: 8

- chapter: 内存管理
  type: fill
  stem:
    en: A process has 3 empty frames and references the pages 1, 2, 3, 1, 4, 2, 1, 5, 2, 3. FIFO causes ____ page faults and LRU causes ____.
    zh: 某进程分得 3 个初始为空的页框，页面访问序列为 1, 2, 3, 1, 4, 2, 1, 5, 2, 3。采用 FIFO 算法缺页 ____ 次，采用 LRU 算法缺页 ____ 次。
  answer: ['8', '7']
  explanation:
    en: FIFO hits only on the 4th and 6th references. LRU hits on the 4th, 7th and 9th.
    zh: FIFO 仅第 4、6 次访问命中；LRU 第 4、7、9 次访问命中。
  points: 4
  examYear: 2026

- chapter: 内存管理
  type: single
  stem:
    en: Virtual addresses are 39 bits, pages are 4 KB and a page table entry is 8 bytes. If each table must fit in one page, how many levels are needed?
    zh: 虚拟地址为 39 位，页大小为 4 KB，页表项为 8 B。若每张页表不超过一页，至少需要几级页表？
  options: ['2', '3', '4', '5']
  answer: B
  explanation:
    en: The page number has 27 bits. A table holds 512 entries and resolves 9 bits, so 3 levels are needed.
    zh: 虚页号为 27 位；每页可放 512 个页表项，对应 9 位，故需 3 级。
  points: 2
  examYear: 2026

- chapter: 内存管理
  type: single
  stem:
    en: Pages are 4 KB, and pages 0, 1 and 2 are in frames 7, 3 and 9. What is the physical address of logical address 1A5CH?
    zh: 页大小为 4 KB，0、1、2 号页分别位于 7、3、9 号页框。逻辑地址 1A5CH 对应的物理地址是
  options: [3A5CH, 7A5CH, 9A5CH, 4A5CH]
  answer: A
  explanation:
    en: The low 12 bits, A5CH, are the offset. Page 1 maps to frame 3.
    zh: 低 12 位 A5CH 是页内偏移，页号 1 对应 3 号页框。
  points: 2

- chapter: 文件管理
  type: single
  stem:
    en: An inode has 10 direct pointers, one single indirect and one double indirect. Blocks are 1 KB and pointers are 4 bytes. With only the inode in memory, how many disk reads fetch the byte at offset 300,000?
    zh: 索引结点含 10 个直接地址项、1 个一级间接地址项和 1 个二级间接地址项，盘块为 1 KB，地址项为 4 B。若仅索引结点在内存中，读取偏移量为 300000 的字节需访问磁盘几次？
  options: ['1', '2', '3', '4']
  answer: C
  explanation:
    en: The byte is in block 292, beyond the 266 blocks covered by direct and single indirect pointers. Read two index blocks and the data block.
    zh: 该字节位于第 292 块，超出直接和一级间接地址覆盖的 266 块，需读两个索引块和一个数据块。
  points: 2

- chapter: 文件管理
  type: single
  stem:
    en: File F has link count 1. A hard link H and a symbolic link S to F are created, and then F is deleted. Which names can still read the data?
    zh: 文件 F 的链接计数为 1。为 F 建立硬链接 H 和符号链接 S 后删除 F，此时仍能读取文件内容的是
  options:
    - en: Only S
      zh: 仅 S
    - en: Both H and S
      zh: H 和 S
    - en: Neither
      zh: 两者都不能
    - en: Only H
      zh: 仅 H
  answer: D
  explanation:
    en: H points to the inode, whose count falls from 2 to 1. S stores the path of F, which no longer exists.
    zh: H 直接指向索引结点，链接计数由 2 减为 1；S 保存的是 F 的路径，该路径已不存在。
  points: 2

- chapter: 输入输出管理
  type: single
  stem:
    en: The disk head is at track 60, with requests for 20, 52, 66, 90 and 130. How many tracks does it cross under shortest-seek-time-first?
    zh: 磁头位于 60 号磁道，请求队列为 20、52、66、90、130。采用最短寻道时间优先算法，磁头共移动多少个磁道？
  options: ['162', '168', '180', '208']
  answer: A
  explanation:
    en: The order is 66, 52, 20, 90, 130, so the distance is 6 + 14 + 32 + 70 + 40 = 162.
    zh: 访问顺序为 66、52、20、90、130，移动距离为 6 + 14 + 32 + 70 + 40 = 162。
  points: 2
  examYear: 2024

- chapter: 输入输出管理
  type: single
  stem:
    en: Reading a block into a buffer takes 80 μs, copying it to the user area 20 μs, and processing it 50 μs. With a single buffer, how long do 10 blocks take?
    zh: 将一个磁盘块读入缓冲区需 80 μs，从缓冲区传送到用户区需 20 μs，处理需 50 μs。采用单缓冲，读入并处理 10 块共需
  options: [870 μs, 1000 μs, 1050 μs, 1500 μs]
  answer: C
  explanation:
    en: Processing overlaps the next read, so each block takes 80 + 20 μs. The last one needs 50 μs more.
    zh: 处理与下一块的读入并行，每块耗时 80 + 20 μs，最后一块再加 50 μs 的处理时间。
  points: 2

- chapter: 进程管理
  type: single
  stem:
    en: Which does each thread of a process have for itself?
    zh: 同一进程中的各个线程各自独有的是
  options:
    - en: An address space
      zh: 地址空间
    - en: Global variables
      zh: 全局变量
    - en: An open-file table
      zh: 打开文件表
    - en: A stack
      zh: 栈
  answer: D
  explanation:
    en: A thread has its own stack and registers, and shares the other resources of its process.
    zh: 线程拥有自己的栈和寄存器上下文，其余资源由同一进程的线程共享。
  points: 2
  examYear: 2021
