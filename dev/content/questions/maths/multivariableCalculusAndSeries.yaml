- chapter: 向量代数和空间解析几何
  type: single
  stem:
    en: Find the angle between the line $\frac{x-1}{1}=\frac{y}{1}=\frac{z+2}{0}$ and the plane $x+z=3$.
    zh: 直线 $\frac{x-1}{1}=\frac{y}{1}=\frac{z+2}{0}$ 与平面 $x+z=3$ 的夹角为
  options:
    - $\frac{\pi}{6}$
    - $\frac{\pi}{4}$
    - $\frac{\pi}{3}$
    - $\frac{\pi}{2}$
  answer: A
  explanation:
    en: With direction $s=(1,1,0)$ and normal $n=(1,0,1)$, $\sin\theta=\frac{|s\cdot n|}{|s||n|}=\frac{1}{2}$.
    zh: 方向向量 $s=(1,1,0)$，法向量 $n=(1,0,1)$，故 $\sin\theta=\frac{|s\cdot n|}{|s||n|}=\frac{1}{2}$。
  points: 5
  examYear: 2023

- chapter: 向量代数和空间解析几何
  type: fill
  stem:
    en: The distance from $(3,1,-2)$ to the plane $2x-y+2z+8=0$ is ____.
    zh: 点 $(3,1,-2)$ 到平面 $2x-y+2z+8=0$ 的距离为 ____。
  answer: ['3']
  explanation:
    en: By the distance formula, $d=\frac{|6-1-4+8|}{\sqrt{4+1+4}}=3$.
    zh: 由点到平面的距离公式，$d=\frac{|6-1-4+8|}{\sqrt{4+1+4}}=3$。
  points: 5

- chapter: 多元函数微分学
  type: single
  stem:
    en: Let $f(x,y)=\dfrac{x^2y}{x^2+y^2}$ with $f(0,0)=0$. At the origin the function is
    zh: 设 $f(x,y)=\dfrac{x^2y}{x^2+y^2}$，且 $f(0,0)=0$，则该函数在原点处
  options:
    - en: not continuous
      zh: 不连续
    - en: continuous, with no partial derivatives
      zh: 连续，但偏导数不存在
    - en: continuous with both partial derivatives, but not differentiable
      zh: 连续且偏导数存在，但不可微
    - en: differentiable
      zh: 可微
  answer: C
  explanation:
    en: $|f|\le|y|$ gives continuity, and both partial derivatives are 0. Along $y=x>0$, $\frac{f}{\sqrt{x^2+y^2}}=\frac{1}{2\sqrt2}$ does not tend to 0.
    zh: 由 $|f|\le|y|$ 知函数连续，且两个偏导数均为 0。沿 $y=x>0$ 有 $\frac{f}{\sqrt{x^2+y^2}}=\frac{1}{2\sqrt2}$，不趋于 0，故不可微。
  points: 5
  examYear: 2026

- chapter: 多元函数微分学
  type: single
  stem:
    en: Which plane is tangent to $z=x^2+2y^2$ at $(1,1,3)$?
    zh: 曲面 $z=x^2+2y^2$ 在点 $(1,1,3)$ 处的切平面方程为
  options: [$2x+4y+z=9$, $x+2y-z=0$, $2x+4y-z=3$, $4x+2y-z=3$]
  answer: C
  explanation:
    en: The normal is $(z_x,z_y,-1)=(2,4,-1)$, so $2(x-1)+4(y-1)-(z-3)=0$.
    zh: 法向量为 $(z_x,z_y,-1)=(2,4,-1)$，故切平面为 $2(x-1)+4(y-1)-(z-3)=0$。
  points: 5

- chapter: 多元函数微分学
  type: fill
  stem:
    en: The largest directional derivative of $u=xy^2z$ at $(1,1,1)$ is ____.
    zh: 函数 $u=xy^2z$ 在点 $(1,1,1)$ 处的方向导数的最大值为 ____。
  answer: ['$\sqrt{6}$']
  explanation:
    en: It is the length of the gradient $(y^2z,\,2xyz,\,xy^2)=(1,2,1)$.
    zh: 方向导数的最大值等于梯度 $(y^2z,\,2xyz,\,xy^2)=(1,2,1)$ 的模。
  points: 5

- chapter: 多元函数微分学
  type: written
  stem:
    en: Find the local extrema of $f(x,y)=x^3+8y^3-6xy$.
    zh: 求函数 $f(x,y)=x^3+8y^3-6xy$ 的极值。
  answer:
    en: |-
      Solving $f_x=3x^2-6y=0$ and $f_y=24y^2-6x=0$ gives $(0,0)$ and $\left(1,\frac{1}{2}\right)$.
      The second derivatives are $A=6x,\ B=-6,\ C=48y$.
      At the origin $AC-B^2=-36<0$, so it is not an extremum.
      At the other point $AC-B^2=108>0$ and $A>0$, so $f\left(1,\frac{1}{2}\right)=-1$ is a local minimum.
    zh: |-
      由 $f_x=3x^2-6y=0$，$f_y=24y^2-6x=0$ 得驻点 $(0,0)$ 和 $\left(1,\frac{1}{2}\right)$。
      二阶偏导数为 $A=6x,\ B=-6,\ C=48y$。
      在原点处 $AC-B^2=-36<0$，不是极值点。
      在另一驻点处 $AC-B^2=108>0$ 且 $A>0$，故 $f\left(1,\frac{1}{2}\right)=-1$ 为极小值。
  explanation:
    en: 'Test every stationary point. Marks: stationary points 4, second derivatives 2, each conclusion 3.'
    zh: 每个驻点都要判别。评分：驻点 4 分，二阶偏导数 2 分，两个结论各 3 分。
  points: 12
  examYear: 2025

- chapter: 多元函数积分学
  type: single
  stem:
    en: Reverse the order of integration in $\int_0^2dx\int_{x^2}^{2x}f(x,y)\,dy$.
    zh: 交换积分次序，$\int_0^2dx\int_{x^2}^{2x}f(x,y)\,dy$ 等于
  options:
    - $\int_0^4dy\int_{\sqrt y}^{y/2}f(x,y)\,dx$
    - $\int_0^4dy\int_{y/2}^{\sqrt y}f(x,y)\,dx$
    - $\int_0^2dy\int_{y/2}^{\sqrt y}f(x,y)\,dx$
    - $\int_0^4dy\int_{0}^{\sqrt y}f(x,y)\,dx$
  answer: B
  explanation:
    en: The curves meet at the origin and $(2,4)$. For each $y$, the region runs from the line $x=\frac{y}{2}$ to the parabola $x=\sqrt y$.
    zh: 两曲线交于原点和 $(2,4)$。固定 $y$，区域从直线 $x=\frac{y}{2}$ 到抛物线 $x=\sqrt y$。
  points: 5
  examYear: 2026

- chapter: 多元函数积分学
  type: single
  stem:
    en: Let $L$ be the circle $x^2+y^2=2$, anticlockwise. Evaluate $\oint_L(e^x-y^3)\,dx+(x^3+\sin y)\,dy$.
    zh: 设 $L$ 为圆周 $x^2+y^2=2$，取逆时针方向，求 $\oint_L(e^x-y^3)\,dx+(x^3+\sin y)\,dy$。
  options: [$3\pi$, $6\pi$, $12\pi$, $0$]
  answer: B
  explanation:
    en: By Green's theorem it equals $3\iint_D(x^2+y^2)\,d\sigma=6\pi\int_0^{\sqrt2}r^3\,dr=6\pi$.
    zh: 由格林公式，原式等于 $3\iint_D(x^2+y^2)\,d\sigma=6\pi\int_0^{\sqrt2}r^3\,dr=6\pi$。
  points: 5

- chapter: 多元函数积分学
  type: fill
  stem: $\displaystyle\int_0^{\sqrt\pi}dy\int_y^{\sqrt\pi}\sin(x^2)\,dx=$ ____
  answer: ['1']
  explanation:
    en: Reversing the order gives $\int_0^{\sqrt\pi}x\sin(x^2)\,dx=\frac{1-\cos\pi}{2}=1$.
    zh: 交换积分次序得 $\int_0^{\sqrt\pi}x\sin(x^2)\,dx=\frac{1-\cos\pi}{2}=1$。
  points: 5
  examYear: 2026

- chapter: 多元函数积分学
  type: fill
  stem:
    en: Let $\Omega$ be the solid $x^2+y^2\le z\le 1$. Then $\iiint_\Omega z\,dV=$ ____.
    zh: 设 $\Omega$ 为区域 $x^2+y^2\le z\le 1$，则 $\iiint_\Omega z\,dV=$ ____。
  answer: ['$\frac{\pi}{3}$']
  explanation:
    en: The cross-section at height $z$ has area $\pi z$, so the integral is $\int_0^1\pi z^2\,dz=\frac{\pi}{3}$.
    zh: 高度为 $z$ 的截面面积为 $\pi z$，故积分为 $\int_0^1\pi z^2\,dz=\frac{\pi}{3}$。
  points: 5
  examYear: 2025

- chapter: 多元函数积分学
  type: written
  stem:
    en: |-
      Let $\Sigma$ be the upper side of $z=\sqrt{1-x^2-y^2}$. Evaluate the surface integral.

      $$I=\iint_\Sigma x^3\,dy\,dz+y^3\,dz\,dx+(z^3+1)\,dx\,dy$$
    zh: |-
      设 $\Sigma$ 为曲面 $z=\sqrt{1-x^2-y^2}$ 的上侧，计算曲面积分

      $$I=\iint_\Sigma x^3\,dy\,dz+y^3\,dz\,dx+(z^3+1)\,dx\,dy$$
  answer:
    en: |-
      Close the surface with the unit disc in $z=0$, oriented downwards. By Gauss's theorem the total flux is $3\iiint(x^2+y^2+z^2)\,dV=6\pi\int_0^1r^4\,dr=\frac{6\pi}{5}$.
      The disc contributes $-\pi$.
      So $I=\frac{6\pi}{5}+\pi=\frac{11\pi}{5}$.
    zh: |-
      补上平面 $z=0$ 内的单位圆盘，取下侧。由高斯公式，闭曲面上的积分为 $3\iiint(x^2+y^2+z^2)\,dV=6\pi\int_0^1r^4\,dr=\frac{6\pi}{5}$。
      圆盘上的积分为 $-\pi$。
      故 $I=\frac{6\pi}{5}+\pi=\frac{11\pi}{5}$。
  explanation:
    en: 'The added disc faces down, so its integral is negative. Marks: closing the surface 3, triple integral 5, disc and result 4.'
    zh: 所补圆盘取下侧，积分带负号。评分：补面 3 分，三重积分 5 分，圆盘上的积分及结果 4 分。
  points: 12
  examYear: 2023

- chapter: 无穷级数
  type: single
  stem:
    en: Which series converges conditionally?
    zh: 下列级数中条件收敛的是
  options:
    - $\sum\limits_{n=1}^\infty(-1)^n\frac{n}{n+1}$
    - $\sum\limits_{n=1}^\infty(-1)^n\left(1-\cos\frac{1}{n}\right)$
    - $\sum\limits_{n=1}^\infty(-1)^n\frac{n}{2^n}$
    - $\sum\limits_{n=1}^\infty(-1)^n\sin\frac{1}{\sqrt n}$
  answer: D
  explanation:
    en: $\sin\frac{1}{\sqrt n}$ decreases to 0, so the Leibniz test applies, but it is equivalent to $n^{-1/2}$, whose series diverges. $\frac{n}{n+1}$ does not tend to 0, and the other two converge absolutely.
    zh: $\sin\frac{1}{\sqrt n}$ 单调递减趋于 0，交错级数收敛；但它与 $n^{-1/2}$ 等价，绝对值级数发散。$\frac{n}{n+1}$ 不趋于 0，对应级数发散；其余两个绝对收敛。
  points: 5

- chapter: 无穷级数
  type: single
  stem:
    en: Find the interval of convergence of $\sum\limits_{n=1}^\infty\dfrac{(x-1)^n}{n\,3^n}$.
    zh: 幂级数 $\sum\limits_{n=1}^\infty\dfrac{(x-1)^n}{n\,3^n}$ 的收敛域为
  options: ['$(-2,4]$', '$(-2,4)$', '$[-3,3)$', '$[-2,4)$']
  answer: D
  explanation:
    en: The centre is 1 and the radius is 3. At $x=4$ the series is harmonic and diverges; at $x=-2$ it alternates and converges.
    zh: 中心为 1，收敛半径为 3。$x=4$ 时为调和级数，发散；$x=-2$ 时为交错调和级数，收敛。
  points: 5
  examYear: 2025

- chapter: 无穷级数
  type: fill
  stem: $\displaystyle\sum_{n=1}^\infty\frac{n}{3^n}=$ ____
  answer: ['$\frac{3}{4}$']
  explanation:
    en: Put $x=\frac{1}{3}$ into $\sum nx^n=\frac{x}{(1-x)^2}$.
    zh: 将 $x=\frac{1}{3}$ 代入 $\sum nx^n=\frac{x}{(1-x)^2}$ 即得。
  points: 5
  examYear: 2025

- chapter: 无穷级数
  type: fill
  stem:
    en: A function of period 2 equals $x^2+2x$ on $(-1,1]$. At $x=3$ its Fourier series converges to ____.
    zh: 周期为 2 的函数在 $(-1,1]$ 上等于 $x^2+2x$，则其傅里叶级数在 $x=3$ 处收敛于 ____。
  answer: ['1']
  explanation:
    en: 'At a jump the series converges to the mean of the one-sided limits: $\frac{3+(-1)}{2}=1$.'
    zh: 由狄利克雷收敛定理，级数在间断点处收敛于左右极限的平均值 $\frac{3+(-1)}{2}=1$。
  points: 5
  examYear: 2026

- chapter: 无穷级数
  type: written
  stem:
    en: Find the interval of convergence and the sum of $\sum\limits_{n=1}^\infty\dfrac{x^{n+1}}{n(n+1)}$.
    zh: 求幂级数 $\sum\limits_{n=1}^\infty\dfrac{x^{n+1}}{n(n+1)}$ 的收敛域及和函数。
  answer:
    en: |-
      The radius is 1 and both endpoints converge absolutely, so the interval is $[-1,1]$.
      Inside it $S''(x)=\frac{1}{1-x}$ with $S(0)=S'(0)=0$, so $S'(x)=-\ln(1-x)$.
      Hence $S(x)=x+(1-x)\ln(1-x)$ for $-1\le x<1$, and $S(1)=1$ by continuity.
    zh: |-
      收敛半径为 1，两个端点处均绝对收敛，故收敛域为 $[-1,1]$。
      在区间内部 $S''(x)=\frac{1}{1-x}$，且 $S(0)=S'(0)=0$，故 $S'(x)=-\ln(1-x)$。
      于是 $S(x)=x+(1-x)\ln(1-x)$（$-1\le x<1$），由连续性得 $S(1)=1$。
  explanation:
    en: 'The formula is undefined at the right endpoint, so give that value separately. Marks: interval 4, sum 6, endpoint 2.'
    zh: 表达式在右端点无定义，须单独给出。评分：收敛域 4 分，和函数 6 分，端点值 2 分。
  points: 12
