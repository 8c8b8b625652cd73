- chapter: 系统概述
  type: single
  stem:
    en: |-
      A 2 GHz processor runs a program of $10^9$ instructions with this mix. How long does it take?

      | Class | Share | CPI |
      | --- | --- | --- |
      | Arithmetic | 50% | 1 |
      | Memory | 30% | 3 |
      | Branch | 20% | 2 |
    zh: |-
      某程序共执行 $10^9$ 条指令，各类指令的比例和 CPI 如下表。它在主频为 2 GHz 的处理器上的执行时间是

      | 类别 | 比例 | CPI |
      | --- | --- | --- |
      | 运算 | 50% | 1 |
      | 访存 | 30% | 3 |
      | 转移 | 20% | 2 |
  options: [0.9 s, 1 s, 1.8 s, 3.6 s]
  answer: A
  explanation:
    en: The average CPI is 0.5 + 0.9 + 0.4 = 1.8, so the time is $1.8\times 10^9/(2\times 10^9)=0.9$ s.
    zh: 平均 CPI 为 0.5 + 0.9 + 0.4 = 1.8，执行时间为 $1.8\times 10^9/(2\times 10^9)=0.9$ s。
  points: 2
  examYear: 2025

- chapter: 数据的表示和运算
  type: single
  stem:
    en: |-
      With a 16-bit short and a 32-bit int in two's complement, what is the value of y?

      ```c
      short s = -6;
      unsigned short u = s;
      int y = u;
      ```
    zh: |-
      设 short 为 16 位、int 为 32 位，均用补码表示。执行下列语句后 y 的值是

      ```c
      short s = -6;
      unsigned short u = s;
      int y = u;
      ```
  options: ['-6', '6', '32774', '65530']
  answer: D
  explanation:
    en: The bits FFFAH are read as unsigned and then zero-extended, giving 65536 − 6.
    zh: 机器数 FFFAH 按无符号数解释，再作零扩展，值为 65536 − 6。
  points: 2

- chapter: 数据的表示和运算
  type: single
  stem:
    en: What is the IEEE 754 single-precision encoding of −10.5?
    zh: −10.5 的 IEEE 754 单精度浮点数表示是
  options: [C128 0000H, 4128 0000H, C1A8 0000H, C154 0000H]
  answer: A
  explanation:
    en: $10.5=1.0101_2\times 2^3$. The sign is 1, the exponent field is 130, and the fraction starts 0101.
    zh: $10.5=1.0101_2\times 2^3$，符号位为 1，阶码为 130，尾数以 0101 开头。
  points: 2
  examYear: 2025

- chapter: 数据的表示和运算
  type: fill
  stem:
    en: An 8-bit adder adds the two's complement numbers 6CH and 35H. The result, read as a signed decimal number, is ____, and the overflow flag is ____.
    zh: 用 8 位加法器计算补码 6CH 与 35H 之和，结果按带符号数解释的十进制值为 ____，溢出标志 OF 为 ____。
  answer: ['-95', '1']
  explanation:
    en: 108 + 53 = 161 exceeds 127. The bits A1H represent 161 − 256 = −95, so the addition overflows.
    zh: 108 + 53 = 161，超过 127。结果 A1H 的真值为 161 − 256 = −95，发生溢出。
  points: 4

- chapter: 存储系统
  type: single
  stem:
    en: A byte-addressed machine has 32-bit addresses and a 4-way set-associative cache with 64 KB of data in 32-byte blocks. How many bits is the tag?
    zh: 某机按字节编址，地址为 32 位。Cache 数据区为 64 KB，块大小为 32 B，采用 4 路组相联映射，则标记字段的位数是
  options: ['16', '18', '20', '27']
  answer: B
  explanation:
    en: There are 512 sets, so the index takes 9 bits and the offset 5, leaving 32 − 14 = 18.
    zh: 共 512 组，组号占 9 位，块内地址占 5 位，标记占 32 − 14 = 18 位。
  points: 2
  examYear: 2026

- chapter: 存储系统
  type: single
  stem:
    en: How many 16K × 4-bit chips make up a byte-addressed memory from 20000H to 3FFFFH?
    zh: 按字节编址，用 16K × 4 位的芯片构成地址范围为 20000H 至 3FFFFH 的存储区，需要的芯片数是
  options: ['2', '4', '8', '16']
  answer: D
  explanation:
    en: 'The range is 128 KB: 8 groups of 16K addresses, with 2 chips in each for 8 bits.'
    zh: 该存储区为 128 KB，字扩展需 8 组，每组位扩展需 2 片。
  points: 2
  examYear: 2025

- chapter: 存储系统
  type: written
  stem:
    en: |-
      A direct-mapped data cache holds 1 KB in 32-byte blocks and starts empty. An int is 4 bytes, the array starts at address 0, and i, j and sum stay in registers. (1) Give the widths of the offset and index fields. (2) Find the hit rate. (3) Find the hit rate if the two loops are swapped.

      ```c
      int a[64][64];
      for (i = 0; i < 64; i++)
          for (j = 0; j < 64; j++)
              sum += a[i][j];
      ```
    zh: |-
      某直接映射的数据 Cache 容量为 1 KB，块大小为 32 B，初始为空。int 占 4 B，数组首地址为 0，变量 i、j、sum 均在寄存器中。（1）块内地址和行号各占几位？（2）求命中率。（3）若交换两层循环，命中率是多少？

      ```c
      int a[64][64];
      for (i = 0; i < 64; i++)
          for (j = 0; j < 64; j++)
              sum += a[i][j];
      ```
  answer:
    en: |-
      (1) The offset takes 5 bits. There are 32 lines, so the index takes 5 bits.
      (2) Access is sequential and a block holds 8 elements, of which only the first misses: 87.5%.
      (3) A row is 256 bytes, so one column maps to only 4 lines. Each block is replaced before it is used again: 0%.
    zh: |-
      （1）块内地址占 5 位；共 32 行，行号占 5 位。
      （2）按存储顺序访问，每块含 8 个元素，仅第一个缺失，命中率为 87.5%。
      （3）数组每行 256 B，同一列的元素只映射到 4 个 Cache 行，每块在再次访问前已被替换，命中率为 0。
  explanation:
    en: 'C stores arrays row by row, so loop order decides spatial locality. Marks: 2, 4 and 4.'
    zh: C 语言的数组按行优先存放，循环次序决定空间局部性。评分：三问分别为 2 分、4 分、4 分。
  points: 10
  examYear: 2023

- chapter: 指令系统
  type: single
  stem:
    en: Instructions are 16 bits and each address field is 6 bits. With expanding opcodes and 13 two-address instructions, how many one-address instructions can there be at most?
    zh: 某机指令字长 16 位，每个地址字段 6 位，采用扩展操作码。若有 13 条二地址指令，则一地址指令最多有多少条？
  options: ['64', '128', '192', '1024']
  answer: C
  explanation:
    en: 'The 4-bit opcode leaves 3 unused patterns, and each extends by 6 bits: 3 × 64 = 192.'
    zh: 4 位操作码还剩 3 种编码，每种可再扩展 6 位：3 × 64 = 192。
  points: 2
  examYear: 2024

- chapter: 指令系统
  type: single
  stem:
    en: A 2-byte relative branch is at byte address 3010H, and its 8-bit two's complement byte displacement is E8H. The PC advances during the fetch. What is the target?
    zh: 某相对转移指令长 2 B，位于字节地址 3010H，其 8 位补码偏移量为 E8H（单位为字节）。取指后 PC 已自增，则转移目标地址是
  options: [2FFAH, 2FF8H, 30F8H, 30FAH]
  answer: A
  explanation:
    en: The PC is 3012H and E8H is −18H, so the target is 2FFAH.
    zh: 取指后 PC 为 3012H，E8H 的真值为 −18H，目标地址为 2FFAH。
  points: 2

- chapter: 中央处理器
  type: single
  stem:
    en: The five stages of a pipeline take 80, 60, 100, 90 and 50 ps, and each pipeline register adds 20 ps. With no stalls, how long do 96 instructions take?
    zh: 某五段流水线各段耗时为 80、60、100、90、50 ps，流水段寄存器的延时为 20 ps。若无阻塞，执行 96 条指令需要
  options: [9.6 ns, 10 ns, 11.52 ns, 12 ns]
  answer: D
  explanation:
    en: The clock period is 100 + 20 = 120 ps, and the program takes 5 + 95 = 100 cycles.
    zh: 时钟周期为 100 + 20 = 120 ps，共需 5 + 95 = 100 个周期。
  points: 2

- chapter: 中央处理器
  type: single
  stem:
    en: |-
      This code runs on a classic five-stage pipeline with full forwarding. Which instruction must stall?

      ```
      I1: add  r1, r2, r3  # r1 = r2 + r3
      I2: load r4, 0(r1)   # r4 = M[r1]
      I3: sub  r5, r4, r2  # r5 = r4 - r2
      I4: or   r6, r5, r1  # r6 = r5 | r1
      ```
    zh: |-
      下列指令在带有完整转发机制的经典五段流水线上执行，必须阻塞的指令是

      ```
      I1: add  r1, r2, r3  # r1 = r2 + r3
      I2: load r4, 0(r1)   # r4 = M[r1]
      I3: sub  r5, r4, r2  # r5 = r4 - r2
      I4: or   r6, r5, r1  # r6 = r5 | r1
      ```
  options: [I1, I2, I3, I4]
  answer: C
  explanation:
    en: The loaded value exists only after the memory stage, one cycle too late for I3. Forwarding resolves the other dependences.
    zh: load 的数据在访存段结束后才得到，I3 须阻塞一个周期；其余数据相关都可通过转发解决。
  points: 2
  examYear: 2019

- chapter: 总线和输入输出
  type: single
  stem:
    en: A 64-bit bus is clocked at 400 MHz and transfers data twice per cycle. What is its peak bandwidth?
    zh: 某总线宽 64 位，时钟频率为 400 MHz，每个时钟周期传送两次数据，其最大带宽是
  options: [3.2 GB/s, 6.4 GB/s, 25.6 GB/s, 51.2 GB/s]
  answer: B
  explanation:
    en: Each transfer is 8 bytes, and there are 800 million transfers a second.
    zh: 每次传送 8 B，每秒传送 8 亿次。
  points: 2

- chapter: 总线和输入输出
  type: single
  stem:
    en: A device delivers 2 MB/s (1 MB = 1,000,000 bytes) and interrupts once per 4 bytes. Each interrupt costs 200 cycles of a 1 GHz processor. What share of processor time does it take?
    zh: 某设备的数据传输率为 2 MB/s（1 MB = 1000000 B），每传送 4 B 中断一次，每次中断耗费 200 个时钟周期。CPU 主频为 1 GHz，则该设备占用 CPU 时间的比例是
  options: [1%, 2.5%, 10%, 40%]
  answer: C
  explanation:
    en: 500,000 interrupts a second take $10^8$ of the $10^9$ cycles available.
    zh: 每秒中断 50 万次，耗费 $10^8$ 个周期，而每秒共有 $10^9$ 个周期。
  points: 2
  examYear: 2026

- chapter: 总线和输入输出
  type: single
  stem:
    en: Which statement about DMA is correct?
    zh: 下列关于 DMA 方式的叙述中，正确的是
  options:
    - en: Every word passes through a processor register
      zh: 每个字都要经过 CPU 的寄存器
    - en: The controller raises an interrupt when a block is complete
      zh: 一个数据块传送结束后，DMA 控制器发出中断请求
    - en: A request is granted only between instructions
      zh: DMA 请求只能在一条指令执行结束后得到响应
    - en: The processor's registers are saved for each word
      zh: 每传送一个字都要保护 CPU 现场
  answer: B
  explanation:
    en: The controller moves data directly and can take the bus after any bus cycle. The processor only sets up the transfer and handles its completion.
    zh: 数据由 DMA 控制器直接传送，每个总线周期结束后即可响应请求；CPU 只负责预处理和后处理。
  points: 2
