- chapter: 体系结构
  type: single
  stem:
    en: In the OSI model, which is the lowest layer that provides end-to-end communication between processes?
    zh: 在 OSI 参考模型中，提供进程之间端到端通信的最低层次是
  options:
    - en: Data link
      zh: 数据链路层
    - en: Network
      zh: 网络层
    - en: Transport
      zh: 传输层
    - en: Session
      zh: 会话层
  answer: C
  explanation:
    en: The network layer delivers between hosts; the transport layer adds ports to reach processes.
    zh: 网络层实现主机到主机的交付，传输层通过端口实现进程到进程的通信。
  points: 2
  examYear: 2026

- chapter: 体系结构
  type: single
  stem:
    en: |-
      H1 sends H2 a 500,000-byte file in 1,000-byte packets through the store-and-forward routers shown. Ignoring headers, propagation and processing, how long does the transfer take?

      ![H1, R1, R2 and H2 in a line, joined by links of 100, 10 and 100 Mb/s](network-path.png)
    zh: |-
      如图，H1 经存储转发路由器向 H2 发送 500000 B 的文件，分组大小为 1000 B。忽略首部开销、传播时延和处理时延，传输完成至少需要

      ![H1、R1、R2、H2 依次相连，链路速率为 100、10、100 Mb/s](network-path.png)
  options: [40.16 ms, 400.08 ms, 400.16 ms, 480 ms]
  answer: C
  explanation:
    en: The 10 Mb/s link needs 400 ms for 500 packets. Add 0.08 ms for the first packet to reach it and 0.08 ms for the last to cross the final link.
    zh: 500 个分组通过 10 Mb/s 的瓶颈链路需 400 ms，再加上首个分组通过第一段链路、末个分组通过最后一段链路的时间各 0.08 ms。
  points: 2

- chapter: 物理层
  type: single
  stem:
    en: A 4 kHz channel has a signal-to-noise power ratio of 255 and uses 8 signal levels. What is its maximum data rate?
    zh: 某信道带宽为 4 kHz，信号与噪声的功率之比为 255，采用 8 种信号电平，其最大数据传输速率为
  options: [24 kb/s, 32 kb/s, 48 kb/s, 64 kb/s]
  answer: A
  explanation:
    en: Nyquist gives $2\times 4\times\log_2 8=24$ kb/s and Shannon gives $4\log_2 256=32$ kb/s. The lower limit applies.
    zh: 由奈氏准则得 $2\times 4\times\log_2 8=24$ kb/s，由香农公式得 $4\log_2 256=32$ kb/s，取较小者。
  points: 2
  examYear: 2021

- chapter: 数据链路层
  type: single
  stem:
    en: The data is 110101 and the CRC generator is $x^3+x+1$. Which check bits are appended?
    zh: 待发送数据为 110101，CRC 生成多项式为 $x^3+x+1$，则附加的校验位是
  options: ['001', '010', '101', '111']
  answer: D
  explanation:
    en: Append three zeros and divide 110101000 by 1011 modulo 2. The remainder is 111.
    zh: 数据后补 3 个 0，用 110101000 对 1011 作模 2 除法，余数为 111。
  points: 2

- chapter: 数据链路层
  type: fill
  stem:
    en: With 4-bit sequence numbers, the largest send window is ____ for Go-Back-N, and ____ for Selective Repeat with equal send and receive windows.
    zh: 帧序号为 4 位时，后退 N 帧协议的最大发送窗口为 ____；发送窗口与接收窗口相等的选择重传协议，其最大发送窗口为 ____。
  answer: ['15', '8']
  explanation:
    en: The two windows sum to at most $2^4=16$, and the receive window of Go-Back-N is 1.
    zh: 发送窗口与接收窗口之和不超过 $2^4=16$，后退 N 帧协议的接收窗口为 1。
  points: 4

- chapter: 网络层
  type: single
  stem:
    en: |-
      Given this routing table, what is the next hop for 172.16.13.200?

      | Prefix | Next hop |
      | --- | --- |
      | 172.16.0.0/16 | R1 |
      | 172.16.12.0/22 | R2 |
      | 172.16.13.0/25 | R3 |
      | 0.0.0.0/0 | R4 |
    zh: |-
      某路由器的路由表如下，目的地址为 172.16.13.200 的分组的下一跳是

      | 目的网络 | 下一跳 |
      | --- | --- |
      | 172.16.0.0/16 | R1 |
      | 172.16.12.0/22 | R2 |
      | 172.16.13.0/25 | R3 |
      | 0.0.0.0/0 | R4 |
  options: [R1, R2, R3, R4]
  answer: B
  explanation:
    en: The /25 ends at 172.16.13.127 and does not match. The longest matching prefix is the /22.
    zh: /25 网络的地址到 172.16.13.127 为止，不匹配；最长的匹配前缀是 /22。
  points: 2
  examYear: 2019

- chapter: 网络层
  type: fill
  stem:
    en: A 3,020-byte IPv4 datagram with a 20-byte header crosses a link with an MTU of 1,000 bytes. With fragments as large as possible, there are ____ fragments and the offset field of the last is ____.
    zh: 总长 3020 B、首部 20 B 的 IPv4 数据报经过 MTU 为 1000 B 的链路。若每片尽可能大，则共分为 ____ 片，最后一片的片偏移字段值为 ____。
  answer: ['4', '366']
  explanation:
    en: A fragment carries 976 bytes, the largest multiple of 8 up to 980. Since 3000 = 3 × 976 + 72, there are four, and the last offset is 2928 / 8 = 366.
    zh: 每片数据长度须为 8 的倍数且不超过 980 B，取 976 B。3000 = 3 × 976 + 72，共 4 片，末片的片偏移为 2928 / 8 = 366。
  points: 4

- chapter: 传输层
  type: single
  stem:
    en: A TCP connection times out with a congestion window of 24 KB. The MSS is 1 KB and the receive window is ample. What is the congestion window after 5 further round trips without loss?
    zh: 某 TCP 连接在拥塞窗口为 24 KB 时发生超时，MSS 为 1 KB，接收窗口足够大。此后 5 个 RTT 内的报文段均得到确认，此时拥塞窗口为
  options: [12 KB, 13 KB, 14 KB, 17 KB]
  answer: B
  explanation:
    en: The threshold becomes 12 KB and the window restarts at 1 KB. After each round trip it is 2, 4, 8, 12 and 13 KB.
    zh: 门限降为 12 KB，窗口从 1 KB 重新开始，每个 RTT 后依次为 2、4、8、12、13 KB。
  points: 2

- chapter: 传输层
  type: single
  stem:
    en: A TCP sender transmits segments of 200, 300 and 400 bytes, starting at sequence number 501. Only the second is lost. Which acknowledgement number answers the third?
    zh: TCP 发送方从序号 501 起连续发送载荷为 200 B、300 B、400 B 的三个报文段，仅第二个丢失。接收方收到第三个报文段后发出的确认号是
  options: ['700', '701', '1001', '1401']
  answer: B
  explanation:
    en: 'Acknowledgements are cumulative and name the next byte expected: 501 + 200 = 701.'
    zh: TCP 采用累积确认，确认号是期望收到的下一个字节的序号：501 + 200 = 701。
  points: 2
  examYear: 2023

- chapter: 应用层
  type: single
  stem:
    en: A page references 3 small images on the same server. With non-persistent HTTP and no parallel connections, how many round trips load everything? Ignore DNS and transmission time.
    zh: 某网页引用了同一服务器上的 3 幅小图像。采用非持续、非并行的 HTTP 连接，忽略域名解析和发送时延，获取全部内容需要多少个 RTT？
  options: ['3', '4', '5', '8']
  answer: D
  explanation:
    en: Each of the 4 objects needs one round trip to connect and one for the request and response.
    zh: 共 4 个对象，每个对象建立连接需 1 个 RTT，请求与响应需 1 个 RTT。
  points: 2

- chapter: 数据链路层
  type: single
  stem:
    en: A CSMA/CD network runs at 100 Mb/s over 800 m, and signals travel at 200 m/μs. What is the minimum frame length?
    zh: 某 CSMA/CD 网络的速率为 100 Mb/s，最远两站相距 800 m，信号传播速度为 200 m/μs，则最小帧长为
  options: [50 B, 100 B, 400 B, 800 B]
  answer: B
  explanation:
    en: Sending must last the whole round trip of 8 μs, which is 800 bits, or 100 bytes.
    zh: 发送时间不得小于往返传播时延 8 μs，对应 800 位，即 100 B。
  points: 2
  examYear: 2025
