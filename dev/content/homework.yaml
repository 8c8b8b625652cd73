# Model-written homework for the calculus course. `response` is the returning student's answer, and
# `mark` the teacher's. `dueInDays` counts from today.
- sessionIndex: 0
  title: { en: Domains and symmetry, zh: 定义域与奇偶性 }
  dueInDays: -21
  submittedDaysAgo: 22
  questions:
    - type: single
      stem: { en: 'Which function is odd?', zh: '下列函数中，为奇函数的是' }
      options: ['$x\sin x$', '$\ln(x+\sqrt{1+x^2})$', '$e^x+e^{-x}$', '$x^2+x$']
      answer: [B]
      explanation: '$f(x)+f(-x)=\ln(1+x^2-x^2)=0$'
      response: [B]
    - type: fill
      stem:
        en: 'The smallest positive period of $\sin^2 x$ is ____.'
        zh: '$\sin^2 x$ 的最小正周期为 ____。'
      answer: ['$\pi$']
      explanation: '$\sin^2 x=\frac{1-\cos 2x}{2}$'
      response: [2π]
    - type: written
      stem:
        en: 'Show that $f(x)=\frac{x}{1+x^2}$ is bounded.'
        zh: '证明 $f(x)=\frac{x}{1+x^2}$ 有界。'
      answer: ['$1+x^2\ge 2|x| \Rightarrow |f(x)|\le\frac{1}{2}$']
      response: ['1 + x² ≥ 2x, f(x) ≤ 1/2']
      mark:
        points: 7
        comment:
          en: The right inequality. You bounded it only from above, so use |x| to cover both sides.
          zh: 不等式用对了，但只证明了有上界。加上绝对值，上下界就都有了。

- sessionIndex: 1
  title: { en: The squeeze theorem, zh: 夹逼准则 }
  dueInDays: -14
  submittedDaysAgo: 13
  questions:
    - type: single
      stem: '$\lim_{n\to\infty}\sqrt[n]{2^n+3^n}=$'
      options: ['$1$', '$2$', '$3$', '$5$']
      answer: [C]
      explanation: '$3\le\sqrt[n]{2^n+3^n}\le 3\sqrt[n]{2}$'
      response: [C]
    - type: written
      stem:
        en: 'Find $\lim_{n\to\infty}\sum_{k=1}^{n}\frac{1}{\sqrt{n^2+k}}$.'
        zh: '求 $\lim_{n\to\infty}\sum_{k=1}^{n}\frac{1}{\sqrt{n^2+k}}$。'
      answer: ['$\frac{n}{\sqrt{n^2+n}}\le S_n\le\frac{n}{\sqrt{n^2+1}} \Rightarrow S_n\to 1$']
      response: ['n/√(n²+n) ≤ S ≤ n/√(n²+1), S → 1']

- sessionIndex: 2
  title: { en: Replacing infinitesimals, zh: 等价无穷小替换 }
  dueInDays: -1
  questions:
    - type: single
      stem: '$\lim_{x\to 0}\frac{1-\cos x}{x\sin x}=$'
      options: ['$0$', '$\frac{1}{2}$', '$1$', '$2$']
      answer: [B]
      explanation: '$1-\cos x\sim\frac{x^2}{2}$, $x\sin x\sim x^2$'
    - type: fill
      stem: '$\lim_{x\to 0}\frac{\ln(1+3x)}{e^x-1}=$ ____'
      answer: ['3']
      explanation: '$\ln(1+3x)\sim 3x$, $e^x-1\sim x$'

- sessionIndex: 3
  title: { en: Continuity and roots, zh: 连续性与零点定理 }
  dueInDays: 2
  questions:
    - type: single
      stem: '$\lim_{x\to\infty}\left(1+\frac{2}{x}\right)^x=$'
      options: ['$1$', '$e$', '$2e$', '$e^2$']
      answer: [D]
      explanation: '$x\ln\left(1+\frac{2}{x}\right)\to 2$'
      response: [D]
    - type: fill
      stem:
        en: 'To make $f(x)=\frac{\sin 2x}{x}$ continuous at $0$, define $f(0)=$ ____.'
        zh: '要使 $f(x)=\frac{\sin 2x}{x}$ 在 $x=0$ 处连续，应定义 $f(0)=$ ____。'
      answer: ['2']
      explanation: '$\sin 2x\sim 2x$'
    - type: written
      stem:
        en: 'Show that $x^3+x-1=0$ has a root in $(0,1)$.'
        zh: '证明方程 $x^3+x-1=0$ 在 $(0,1)$ 内有根。'
      answer:
        - en: 'The left side is continuous, and is $-1$ at $0$ and $1$ at $1$, so it has a zero between.'
          zh: '左端连续，且在 $x=0$ 处为 $-1$、在 $x=1$ 处为 $1$，由零点定理得证。'

- sessionIndex: 4
  title: { en: Limits by Taylor’s formula, zh: 用泰勒公式求极限 }
  dueInDays: 6
  questions:
    - type: single
      stem: '$\lim_{x\to 0}\frac{x-\sin x}{x^3}=$'
      options: ['$0$', '$\frac{1}{3}$', '$\frac{1}{6}$', '$1$']
      answer: [C]
      explanation: '$\sin x=x-\frac{x^3}{6}+o(x^3)$'
    - type: fill
      stem: '$\lim_{x\to 0}\frac{e^x-1-x}{x^2}=$ ____'
      answer: ['$\frac{1}{2}$']
      explanation: '$e^x=1+x+\frac{x^2}{2}+o(x^2)$'
