- chapter: 函数极限连续
  type: single
  stem:
    en: As $x\to 0$, $\tan x-\sin x$ is equivalent to $cx^k$. What are the constants?
    zh: 当 $x\to 0$ 时，$\tan x-\sin x$ 与 $cx^k$ 是等价无穷小，则
  options:
    - $c=\frac{1}{3},\ k=3$
    - $c=\frac{1}{2},\ k=2$
    - $c=\frac{1}{6},\ k=3$
    - $c=\frac{1}{2},\ k=3$
  answer: D
  explanation:
    en: 'Factor the difference: $\tan x\,(1-\cos x)\sim x\cdot\frac{x^2}{2}=\frac{x^3}{2}$.'
    zh: 提取公因式：$\tan x\,(1-\cos x)\sim x\cdot\frac{x^2}{2}=\frac{x^3}{2}$。
  points: 5
  examYear: 2020

- chapter: 函数极限连续
  type: single
  stem:
    en: How many removable discontinuities does $f(x)=\dfrac{x^2-x}{|x|(x^2-1)}$ have?
    zh: 函数 $f(x)=\dfrac{x^2-x}{|x|(x^2-1)}$ 的可去间断点的个数为
  options: [$0$, $1$, $2$, $3$]
  answer: B
  explanation:
    en: At $x=1$ the limit is $\frac{1}{2}$, so it is removable. At $x=0$ the one-sided limits are $\pm 1$, a jump. At $x=-1$ the function is unbounded.
    zh: 在 $x=1$ 处极限为 $\frac{1}{2}$，是可去间断点；在 $x=0$ 处左右极限为 $\pm 1$，是跳跃间断点；$x=-1$ 是无穷间断点。
  points: 5

- chapter: 函数极限连续
  type: single
  stem:
    en: Evaluate $\lim\limits_{x\to 0}(\cos 2x)^{1/x^2}$.
    zh: 求极限 $\lim\limits_{x\to 0}(\cos 2x)^{1/x^2}$。
  options: ['$e^{-2}$', '$e^{-1/2}$', $1$, '$e^{2}$']
  answer: A
  explanation:
    en: The logarithm is $\frac{\ln\cos 2x}{x^2}$, and $\ln\cos 2x\sim\cos 2x-1\sim-2x^2$, so it tends to $-2$.
    zh: 取对数得 $\frac{\ln\cos 2x}{x^2}$，而 $\ln\cos 2x\sim\cos 2x-1\sim-2x^2$，故对数的极限为 $-2$。
  points: 5
  examYear: 2020

- chapter: 函数极限连续
  type: fill
  stem: $\lim\limits_{x\to 0}\left(\dfrac{1}{\ln(1+x)}-\dfrac{1}{x}\right)=$ ____
  answer: ['$\frac{1}{2}$']
  explanation:
    en: Over a common denominator, $\frac{x-\ln(1+x)}{x\ln(1+x)}\sim\frac{x^2/2}{x^2}=\frac{1}{2}$.
    zh: 通分后用等价无穷小代换：$\frac{x-\ln(1+x)}{x\ln(1+x)}\sim\frac{x^2/2}{x^2}=\frac{1}{2}$。
  points: 5

- chapter: 函数极限连续
  type: fill
  stem: $\lim\limits_{n\to\infty}\displaystyle\sum_{k=1}^{n}\frac{n}{n^2+k^2}=$ ____
  answer: ['$\frac{\pi}{4}$']
  explanation:
    en: This is a Riemann sum for $\int_0^1\frac{dx}{1+x^2}=\frac{\pi}{4}$.
    zh: 由定积分的定义，原式等于 $\int_0^1\frac{dx}{1+x^2}=\frac{\pi}{4}$。
  points: 5

- chapter: 一元函数微分学
  type: single
  stem:
    en: |-
      The figure shows the derivative of $f(x)$, which keeps rising away from the origin outside the range drawn. The function and its graph have

      ![The derivative crosses the axis at −1 and 2, touches it at 1, and has three turning points](derivative-plot.png)
    zh: |-
      函数 $f(x)$ 的导函数图形如图所示，图示范围之外曲线向两侧持续上升。则该函数及其图形有

      ![导函数在 −1 和 2 处穿过横轴，在 1 处与横轴相切，共有三个极值点](derivative-plot.png)
  options:
    - en: 3 extrema and 3 inflection points
      zh: 3 个极值点，3 个拐点
    - en: 2 extrema and 2 inflection points
      zh: 2 个极值点，2 个拐点
    - en: 3 extrema and 2 inflection points
      zh: 3 个极值点，2 个拐点
    - en: 2 extrema and 3 inflection points
      zh: 2 个极值点，3 个拐点
  answer: D
  explanation:
    en: $f'$ changes sign only at $x=-1$ and $x=2$, giving 2 extrema. It switches between rising and falling 3 times, giving 3 inflection points.
    zh: $f'$ 仅在 $x=-1$ 和 $x=2$ 处变号，故有 2 个极值点；导函数的单调性改变 3 次，故有 3 个拐点。
  points: 5
  examYear: 2020

- chapter: 一元函数微分学
  type: single
  stem:
    en: Suppose $f'(1)=2$. Evaluate $\lim\limits_{h\to 0}\dfrac{f(1+3h)-f(1-h)}{2h}$.
    zh: 设 $f'(1)=2$，求 $\lim\limits_{h\to 0}\dfrac{f(1+3h)-f(1-h)}{2h}$。
  options: [$1$, $2$, $4$, $8$]
  answer: C
  explanation:
    en: The numerator is $3hf'(1)+hf'(1)+o(h)=8h+o(h)$, so the limit is 4.
    zh: 分子为 $3hf'(1)+hf'(1)+o(h)=8h+o(h)$，故极限为 4。
  points: 5

- chapter: 一元函数微分学
  type: single
  stem:
    en: Which line is the oblique asymptote of $y=(x+2)e^{1/x}$?
    zh: 曲线 $y=(x+2)e^{1/x}$ 的斜渐近线为
  options: [$y=x+2$, $y=x+1$, $y=x+3$, $y=x$]
  answer: C
  explanation:
    en: As $x\to\infty$, $y=(x+2)\left(1+\frac{1}{x}+o\left(\frac{1}{x}\right)\right)=x+3+o(1)$.
    zh: 当 $x\to\infty$ 时，$y=(x+2)\left(1+\frac{1}{x}+o\left(\frac{1}{x}\right)\right)=x+3+o(1)$。
  points: 5
  examYear: 2026

- chapter: 一元函数微分学
  type: single
  stem:
    en: For which $k$ does $x^3-3x^2+k=0$ have three distinct real roots?
    zh: 当 $k$ 满足什么条件时，方程 $x^3-3x^2+k=0$ 有三个不同的实根？
  options: [$-4<k<0$, $0<k<4$, $k>4$, $-2<k<2$]
  answer: B
  explanation:
    en: The local maximum $f(0)=k$ must be positive and the local minimum $f(2)=k-4$ negative.
    zh: 须极大值 $f(0)=k$ 大于零，且极小值 $f(2)=k-4$ 小于零。
  points: 5

- chapter: 一元函数微分学
  type: fill
  stem:
    en: If $f(x)=x^2\ln(1+x)$, then $f^{(5)}(0)=$ ____.
    zh: 设 $f(x)=x^2\ln(1+x)$，则 $f^{(5)}(0)=$ ____。
  answer: ['40']
  explanation:
    en: The Maclaurin coefficient of $x^5$ is $\frac{1}{3}$, so the derivative is $\frac{5!}{3}=40$.
    zh: 麦克劳林展开式中 $x^5$ 的系数为 $\frac{1}{3}$，故所求导数为 $\frac{5!}{3}=40$。
  points: 5

- chapter: 一元函数微分学
  type: fill
  stem:
    en: A curve is given by $x=t^2+1,\ y=t^3+t$. At $t=1$, $\frac{dy}{dx}=$ ____ and $\frac{d^2y}{dx^2}=$ ____.
    zh: 设曲线的参数方程为 $x=t^2+1,\ y=t^3+t$，则在 $t=1$ 处，$\frac{dy}{dx}=$ ____，$\frac{d^2y}{dx^2}=$ ____。
  answer: ['2', '$\frac{1}{2}$']
  explanation:
    en: $\frac{dy}{dx}=\frac{3t^2+1}{2t}$. Differentiating again and dividing by $2t$ gives $\frac{3t^2-1}{4t^3}$.
    zh: $\frac{dy}{dx}=\frac{3t^2+1}{2t}$，再对参数求导并除以 $2t$，得 $\frac{3t^2-1}{4t^3}$，代入即可。
  points: 5
  examYear: 2021

- chapter: 一元函数微分学
  type: fill
  stem:
    en: The equation $e^y+2xy=e$ defines $y(x)$. Then $e\cdot y'(0)=$ ____.
    zh: 设方程 $e^y+2xy=e$ 确定函数 $y(x)$，则 $e\cdot y'(0)=$ ____。
  answer: ['-2']
  explanation:
    en: At $x=0$, $y=1$. Differentiating gives $e^yy'+2y+2xy'=0$, so $e\cdot y'(0)=-2$.
    zh: 当 $x=0$ 时 $y=1$。两边求导得 $e^yy'+2y+2xy'=0$，故 $e\cdot y'(0)=-2$。
  points: 5

- chapter: 一元函数微分学
  type: written
  stem:
    en: Let $f$ be continuous on $[0,1]$ and differentiable inside it, with $f(1)=0$. Prove that some $\xi\in(0,1)$ satisfies $\xi f'(\xi)+(2+\xi)f(\xi)=0$.
    zh: 设 $f$ 在 $[0,1]$ 上连续，在其内部可导，且 $f(1)=0$。证明：存在 $\xi\in(0,1)$，使 $\xi f'(\xi)+(2+\xi)f(\xi)=0$。
  answer:
    en: |-
      Let $F(x)=x^2e^xf(x)$. It is continuous on the closed interval and differentiable inside it, and $F(0)=F(1)=0$.
      By Rolle's theorem, some $\xi\in(0,1)$ has $F'(\xi)=\xi e^{\xi}[\xi f'(\xi)+(2+\xi)f(\xi)]=0$.
      Since $\xi e^{\xi}\ne 0$, the bracket is zero.
    zh: |-
      令 $F(x)=x^2e^xf(x)$，它在闭区间上连续、开区间内可导，且 $F(0)=F(1)=0$。
      由罗尔定理，存在 $\xi\in(0,1)$，使 $F'(\xi)=\xi e^{\xi}[\xi f'(\xi)+(2+\xi)f(\xi)]=0$。
      因为 $\xi e^{\xi}\ne 0$，所以方括号内的式子为零，得证。
  explanation:
    en: 'The auxiliary function comes from the integrating factor $e^{\int(2/x+1)dx}=x^2e^x$. Marks: auxiliary function 5, conditions of the theorem 3, conclusion 4.'
    zh: 辅助函数来自积分因子 $e^{\int(2/x+1)dx}=x^2e^x$。评分：构造辅助函数 5 分，验证定理条件 3 分，得出结论 4 分。
  points: 12
  examYear: 2025

- chapter: 一元函数积分学
  type: single
  stem:
    en: Which improper integral converges?
    zh: 下列反常积分中收敛的是
  options:
    - $\int_2^{+\infty}\frac{dx}{x\ln^2x}$
    - $\int_2^{+\infty}\frac{dx}{x\ln x}$
    - $\int_0^1\frac{dx}{x\sqrt x}$
    - $\int_1^{+\infty}\frac{x\,dx}{1+x^2}$
  answer: A
  explanation:
    en: With $u=\ln x$, $\int_2^{+\infty}\frac{dx}{x\ln^2x}=\int_{\ln 2}^{+\infty}\frac{du}{u^2}=\frac{1}{\ln 2}$. The other antiderivatives are unbounded.
    zh: 令 $u=\ln x$，则 $\int_2^{+\infty}\frac{dx}{x\ln^2x}=\int_{\ln 2}^{+\infty}\frac{du}{u^2}=\frac{1}{\ln 2}$。其余三个被积函数的原函数均无界。
  points: 5

- chapter: 一元函数积分学
  type: single
  stem:
    en: Let $f$ be continuous and $F(x)=\int_0^x tf(x^2-t^2)\,dt$. Find $F'(x)$.
    zh: 设 $f$ 连续，$F(x)=\int_0^x tf(x^2-t^2)\,dt$，求 $F'(x)$。
  options: [$2xf(x^2)$, $-xf(x^2)$, $xf(x^2)$, $xf(0)$]
  answer: C
  explanation:
    en: Substituting $u=x^2-t^2$ gives $F(x)=\frac{1}{2}\int_0^{x^2}f(u)\,du$, whose derivative is $xf(x^2)$.
    zh: 令 $u=x^2-t^2$，得 $F(x)=\frac{1}{2}\int_0^{x^2}f(u)\,du$，求导得 $xf(x^2)$。
  points: 5

- chapter: 一元函数积分学
  type: single
  stem:
    en: Order $I=\int_0^1\ln(1+x)\,dx$, $J=\int_0^1\frac{x}{1+x}\,dx$ and $K=\int_0^1\sin x\,dx$.
    zh: 设 $I=\int_0^1\ln(1+x)\,dx$，$J=\int_0^1\frac{x}{1+x}\,dx$，$K=\int_0^1\sin x\,dx$，则
  options: [$I<J<K$, $J<K<I$, $K<I<J$, $J<I<K$]
  answer: D
  explanation:
    en: Directly, $J=1-\ln 2\approx 0.31$, $I=2\ln 2-1\approx 0.39$ and $K=1-\cos 1\approx 0.46$.
    zh: 直接计算得 $J=1-\ln 2\approx 0.31$，$I=2\ln 2-1\approx 0.39$，$K=1-\cos 1\approx 0.46$。
  points: 5
  examYear: 2025

- chapter: 一元函数积分学
  type: fill
  stem: $\displaystyle\int_{-2}^{2}(x^3\cos x+1)\sqrt{4-x^2}\,dx=$ ____
  answer: [$2\pi$]
  explanation:
    en: The odd part integrates to zero. What remains is the area of a semicircle of radius 2, which is $2\pi$.
    zh: 奇函数部分的积分为零，余下部分是半径为 2 的半圆面积 $2\pi$。
  points: 5

- chapter: 一元函数积分学
  type: fill
  stem:
    en: The arc length of $y=\frac{2}{3}x^{3/2}$ for $0\le x\le 3$ is ____.
    zh: 曲线 $y=\frac{2}{3}x^{3/2}$（$0\le x\le 3$）的弧长为 ____。
  answer: ['$\frac{14}{3}$']
  explanation:
    en: $y'=\sqrt x$, so $s=\int_0^3\sqrt{1+x}\,dx=\frac{2}{3}(8-1)=\frac{14}{3}$.
    zh: $y'=\sqrt x$，故 $s=\int_0^3\sqrt{1+x}\,dx=\frac{2}{3}(8-1)=\frac{14}{3}$。
  points: 5
  examYear: 2024

- chapter: 一元函数积分学
  type: written
  stem:
    en: A region is bounded by $y=\sqrt{x-1}$, its tangent through the origin, and the $x$-axis. Find its area, and the volume obtained by rotating it about that axis.
    zh: 平面区域由曲线 $y=\sqrt{x-1}$、该曲线过原点的切线及 $x$ 轴围成。求该区域的面积，以及它绕该轴旋转一周所得旋转体的体积。
  answer:
    en: |-
      Tangency at $x_0$ requires $\frac{\sqrt{x_0-1}}{x_0}=\frac{1}{2\sqrt{x_0-1}}$, so $x_0=2$ and the tangent is $y=\frac{x}{2}$.
      Area: $\int_0^1(y^2+1-2y)\,dy=\frac{1}{3}$.
      Volume: $\pi\int_0^2\frac{x^2}{4}\,dx-\pi\int_1^2(x-1)\,dx=\frac{\pi}{6}$.
    zh: |-
      设切点横坐标为 $x_0$，则 $\frac{\sqrt{x_0-1}}{x_0}=\frac{1}{2\sqrt{x_0-1}}$，解得 $x_0=2$，切线为 $y=\frac{x}{2}$。
      面积：$\int_0^1(y^2+1-2y)\,dy=\frac{1}{3}$。
      体积：$\pi\int_0^2\frac{x^2}{4}\,dx-\pi\int_1^2(x-1)\,dx=\frac{\pi}{6}$。
  explanation:
    en: 'The solid is a cone with a paraboloid removed. Marks: tangent 3, area 3, volume 4.'
    zh: 旋转体是圆锥挖去一个旋转抛物体。评分：切线 3 分，面积 3 分，体积 4 分。
  points: 10

- chapter: 常微分方程
  type: single
  stem:
    en: What form does a particular solution of $y''-3y'+2y=xe^{x}$ take?
    zh: 微分方程 $y''-3y'+2y=xe^{x}$ 的特解可设为
  options: [$(ax+b)e^x$, $x(ax+b)e^x$, $x^2(ax+b)e^x$, $axe^x$]
  answer: B
  explanation:
    en: The characteristic roots are 1 and 2. The exponent 1 is a simple root, so multiply $(ax+b)e^x$ by $x$.
    zh: 特征根为 1 和 2，指数中的 1 是单根，故在 $(ax+b)e^x$ 前乘以 $x$。
  points: 5

- chapter: 常微分方程
  type: single
  stem:
    en: The general solution of $y''+ay'+by=0$ is $y=e^{-x}(C_1\cos 2x+C_2\sin 2x)$. What are the coefficients?
    zh: 若 $y''+ay'+by=0$ 的通解为 $y=e^{-x}(C_1\cos 2x+C_2\sin 2x)$，则
  options: ['$a=2,\ b=5$', '$a=-2,\ b=5$', '$a=2,\ b=3$', '$a=1,\ b=4$']
  answer: A
  explanation:
    en: The roots $-1\pm 2i$ give the characteristic equation $r^2+2r+5=0$.
    zh: 特征根为 $-1\pm 2i$，故特征方程为 $r^2+2r+5=0$。
  points: 5
  examYear: 2025

- chapter: 常微分方程
  type: fill
  stem:
    en: If $xy'+2y=4x^2$ and $y(1)=2$, then $y(2)=$ ____.
    zh: 设 $xy'+2y=4x^2$，且 $y(1)=2$，则 $y(2)=$ ____。
  answer: ['$\frac{17}{4}$']
  explanation:
    en: $(x^2y)'=4x^3$ gives $y=x^2+\frac{C}{x^2}$, and the initial value gives $C=1$.
    zh: 由 $(x^2y)'=4x^3$ 得 $y=x^2+\frac{C}{x^2}$，代入初值得 $C=1$。
  points: 5

- chapter: 常微分方程
  type: written
  stem:
    en: A continuous function satisfies $f(x)=e^{x}-\int_0^x(x-t)f(t)\,dt$. Find $f(x)$.
    zh: 设连续函数满足 $f(x)=e^{x}-\int_0^x(x-t)f(t)\,dt$，求 $f(x)$。
  answer:
    en: |-
      Differentiating gives $f'(x)=e^x-\int_0^xf(t)\,dt$ and then $f''+f=e^x$, with $f(0)=f'(0)=1$.
      The general solution is $C_1\cos x+C_2\sin x+\frac{1}{2}e^x$.
      The initial values give $f(x)=\frac{1}{2}(\cos x+\sin x+e^x)$.
    zh: |-
      两边求导得 $f'(x)=e^x-\int_0^xf(t)\,dt$，再求导得 $f''+f=e^x$，且 $f(0)=f'(0)=1$。
      通解为 $C_1\cos x+C_2\sin x+\frac{1}{2}e^x$。
      代入初值得 $f(x)=\frac{1}{2}(\cos x+\sin x+e^x)$。
  explanation:
    en: 'Take $x$ outside the integral before differentiating. Marks: equation 4, initial values 2, solution 4.'
    zh: 求导前先把 $x$ 提到积分号外。评分：微分方程 4 分，初值 2 分，求解 4 分。
  points: 10
  examYear: 2021
