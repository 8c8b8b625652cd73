- chapter: 随机事件和概率
  type: single
  stem:
    en: Given $P(A)=0.5$, $P(B)=0.4$ and $P(A\mid B)=0.75$, find $P(A\mid\overline B)$.
    zh: 已知 $P(A)=0.5$，$P(B)=0.4$，$P(A\mid B)=0.75$，求 $P(A\mid\overline B)$。
  options: ['$\frac{1}{5}$', '$\frac{1}{4}$', '$\frac{1}{3}$', '$\frac{1}{2}$']
  answer: C
  explanation:
    en: $P(AB)=0.3$, so $P(A\overline B)=0.2$ and the answer is $\frac{0.2}{0.6}=\frac{1}{3}$.
    zh: $P(AB)=0.3$，故 $P(A\overline B)=0.2$，所求概率为 $\frac{0.2}{0.6}=\frac{1}{3}$。
  points: 5
  examYear: 2019

- chapter: 随机事件和概率
  type: fill
  stem:
    en: Two lines make 60% and 40% of a factory's parts, with defect rates of 1% and 3.5%. The probability that a defective part came from the first line is ____.
    zh: 两条生产线的产量分别占 60% 和 40%，次品率分别为 1% 和 3.5%。任取一件发现是次品，它来自第一条生产线的概率为 ____。
  answer: ['$\frac{3}{10}$']
  explanation:
    en: By Bayes' theorem, $\frac{0.006}{0.006+0.014}=0.3$.
    zh: 由贝叶斯公式，$\frac{0.006}{0.006+0.014}=0.3$。
  points: 5

- chapter: 随机变量及其分布
  type: single
  stem:
    en: $X$ has a Poisson distribution with $P\{X=2\}=P\{X=3\}$. Find $E(X^2)$.
    zh: 设 $X$ 服从泊松分布，且 $P\{X=2\}=P\{X=3\}$，求 $E(X^2)$。
  options: [$3$, $6$, $9$, $12$]
  answer: D
  explanation:
    en: $\frac{\lambda^2}{2}=\frac{\lambda^3}{6}$ gives $\lambda=3$, so $E(X^2)=\lambda+\lambda^2=12$.
    zh: 由 $\frac{\lambda^2}{2}=\frac{\lambda^3}{6}$ 得 $\lambda=3$，故 $E(X^2)=\lambda+\lambda^2=12$。
  points: 5
  examYear: 2020

- chapter: 随机变量及其分布
  type: fill
  stem:
    en: $X$ has density $f(x)=cx(2-x)$ on $(0,2)$ and 0 elsewhere. Then $c=$ ____ and $P\left\{X<\frac{1}{2}\right\}=$ ____.
    zh: 设 $X$ 的概率密度为 $f(x)=cx(2-x)$，取值范围为 $(0,2)$，其他处为 0，则 $c=$ ____，$P\left\{X<\frac{1}{2}\right\}=$ ____。
  answer: ['$\frac{3}{4}$', '$\frac{5}{32}$']
  explanation:
    en: The density integrates to $\frac{4c}{3}=1$. The probability is then $\frac{3}{4}\left(\frac{1}{4}-\frac{1}{24}\right)=\frac{5}{32}$.
    zh: 由规范性得 $\frac{4c}{3}=1$，所求概率为 $\frac{3}{4}\left(\frac{1}{4}-\frac{1}{24}\right)=\frac{5}{32}$。
  points: 5

- chapter: 多维随机变量
  type: single
  stem:
    en: $X\sim N(1,4)$ and $Y\sim N(2,9)$ are independent. What is the distribution of $2X-Y$?
    zh: 设 $X\sim N(1,4)$ 与 $Y\sim N(2,9)$ 相互独立，则 $2X-Y$ 服从
  options: ['$N(0,25)$', '$N(0,7)$', '$N(0,17)$', '$N(4,25)$']
  answer: A
  explanation:
    en: The mean is $2\times 1-2=0$ and the variance is $4\times 4+9=25$.
    zh: 期望为 $2\times 1-2=0$，方差为 $4\times 4+9=25$。
  points: 5

- chapter: 多维随机变量
  type: fill
  stem:
    en: $X$ and $Y$ are independent and exponential, with rates 2 and 3. Then $P\{X<Y\}=$ ____.
    zh: 设 $X$ 与 $Y$ 相互独立，分别服从参数为 2 和 3 的指数分布，则 $P\{X<Y\}=$ ____。
  answer: ['$\frac{2}{5}$']
  explanation:
    en: 'Condition on the first variable: $\int_0^{+\infty}2e^{-2x}e^{-3x}\,dx=\frac{2}{5}$.'
    zh: 由独立性，所求概率为 $\int_0^{+\infty}2e^{-2x}e^{-3x}\,dx=\frac{2}{5}$。
  points: 5
  examYear: 2019

- chapter: 数字特征
  type: single
  stem:
    en: |-
      The table gives the joint distribution of $X$ and $Y$. Find $\operatorname{Cov}(X,Y)$.

      | | $Y=0$ | $Y=1$ |
      | --- | --- | --- |
      | $X=0$ | 0.3 | 0.2 |
      | $X=1$ | 0.1 | 0.4 |
    zh: |-
      设 $X$ 与 $Y$ 的联合分布律如下表，求 $\operatorname{Cov}(X,Y)$。

      | | $Y=0$ | $Y=1$ |
      | --- | --- | --- |
      | $X=0$ | 0.3 | 0.2 |
      | $X=1$ | 0.1 | 0.4 |
  options: [$-0.1$, $0$, $0.1$, $0.4$]
  answer: C
  explanation: $E(XY)-E(X)E(Y)=0.4-0.5\times 0.6=0.1$.
  points: 5

- chapter: 数字特征
  type: fill
  stem:
    en: If $D(X)=4$, $D(Y)=9$ and the correlation is $\rho=0.5$, then $D(2X-Y)=$ ____.
    zh: 设 $D(X)=4$，$D(Y)=9$，相关系数 $\rho=0.5$，则 $D(2X-Y)=$ ____。
  answer: ['13']
  explanation:
    en: The covariance is $0.5\times 2\times 3=3$, so the variance is $16+9-4\times 3=13$.
    zh: 协方差为 $0.5\times 2\times 3=3$，故方差为 $16+9-4\times 3=13$。
  points: 5
  examYear: 2021

- chapter: 大数定律和中心极限定理
  type: single
  stem:
    en: Let $X\sim B(400,0.2)$. The central limit theorem approximates $P\{X\le 96\}$ by
    zh: 设 $X\sim B(400,0.2)$，由中心极限定理，$P\{X\le 96\}$ 的近似值为
  options: [$\Phi(0.25)$, $\Phi(2)$, $1-\Phi(2)$, $\Phi(1)$]
  answer: B
  explanation:
    en: The mean is 80 and the variance is 64, so the standardised bound is $\frac{96-80}{8}=2$.
    zh: 期望为 80，方差为 64，标准化得 $\frac{96-80}{8}=2$。
  points: 5

- chapter: 数理统计基本概念
  type: single
  stem:
    en: $X_1,\dots,X_4$ is a random sample from $N(0,\sigma^2)$. What is the distribution of $\dfrac{X_1+X_2}{\sqrt{X_3^2+X_4^2}}$?
    zh: 设 $X_1,\dots,X_4$ 是来自总体 $N(0,\sigma^2)$ 的简单随机样本，则 $\dfrac{X_1+X_2}{\sqrt{X_3^2+X_4^2}}$ 服从
  options: [$t(1)$, $t(2)$, '$N(0,1)$', '$F(1,2)$']
  answer: B
  explanation:
    en: $U=\frac{X_1+X_2}{\sqrt2\sigma}\sim N(0,1)$ and $V=\frac{X_3^2+X_4^2}{\sigma^2}\sim\chi^2(2)$ are independent, and the statistic is $\frac{U}{\sqrt{V/2}}$.
    zh: $U=\frac{X_1+X_2}{\sqrt2\sigma}\sim N(0,1)$ 与 $V=\frac{X_3^2+X_4^2}{\sigma^2}\sim\chi^2(2)$ 相互独立，而该统计量等于 $\frac{U}{\sqrt{V/2}}$。
  points: 5

- chapter: 参数估计
  type: single
  stem:
    en: $X_1,X_2,X_3$ is a random sample with positive variance. Which unbiased estimator of the mean is the most efficient?
    zh: 设 $X_1,X_2,X_3$ 是来自方差大于零的总体的简单随机样本，下列总体均值的无偏估计量中最有效的是
  options:
    - $\frac{X_1+X_2}{2}$
    - $\frac{2X_1+X_2+X_3}{4}$
    - $\frac{3X_1+2X_2+X_3}{6}$
    - $\frac{2X_1+2X_2+X_3}{5}$
  answer: D
  explanation:
    en: The variance is proportional to the sum of the squared weights, and $\frac{9}{25}<\frac{3}{8}<\frac{7}{18}<\frac{1}{2}$.
    zh: 方差与系数的平方和成正比，而 $\frac{9}{25}<\frac{3}{8}<\frac{7}{18}<\frac{1}{2}$。
  points: 5
  examYear: 2025

- chapter: 参数估计
  type: fill
  stem:
    en: A sample from the uniform distribution on $[0,\theta]$ is 1, 2, 4, 5, 6. The moment estimate of the parameter is ____ and its maximum likelihood estimate is ____.
    zh: 总体服从 $[0,\theta]$ 上的均匀分布，样本值为 1，2，4，5，6，则参数的矩估计值为 ____，最大似然估计值为 ____。
  answer: ['7.2', '6']
  explanation:
    en: The moment estimate is $2\bar x=7.2$. The likelihood $\theta^{-5}$ decreases for $\theta\ge 6$, so it peaks at the sample maximum.
    zh: 矩估计值为 $2\bar x=7.2$。似然函数 $\theta^{-5}$ 在 $\theta\ge 6$ 时单调递减，故在样本最大值处取得最大值。
  points: 5

- chapter: 参数估计
  type: written
  stem:
    en: $X_1,\dots,X_n$ is a random sample from the density $f(x)=\frac{x}{\theta^2}e^{-x/\theta}$, $x>0$. Find the maximum likelihood estimator of $\theta>0$, decide whether it is unbiased, and find its variance.
    zh: 设 $X_1,\dots,X_n$ 是来自概率密度为 $f(x)=\frac{x}{\theta^2}e^{-x/\theta}$（$x>0$）的总体的简单随机样本。求参数 $\theta>0$ 的最大似然估计量，判断它是否无偏，并求其方差。
  answer:
    en: |-
      $\ln L=\sum\ln x_i-2n\ln\theta-\frac{1}{\theta}\sum x_i$. Setting its derivative to zero gives $\hat\theta=\frac{\overline X}{2}$.
      Since $E(X)=2\theta$, $E(\hat\theta)=\theta$ and the estimator is unbiased.
      Since $D(X)=6\theta^2-4\theta^2=2\theta^2$, $D(\hat\theta)=\frac{\theta^2}{2n}$.
    zh: |-
      $\ln L=\sum\ln x_i-2n\ln\theta-\frac{1}{\theta}\sum x_i$，令其导数为零，得 $\hat\theta=\frac{\overline X}{2}$。
      由 $E(X)=2\theta$ 得 $E(\hat\theta)=\theta$，故它是无偏估计量。
      由 $D(X)=6\theta^2-4\theta^2=2\theta^2$ 得 $D(\hat\theta)=\frac{\theta^2}{2n}$。
  explanation:
    en: 'Use $\int_0^{+\infty}t^ke^{-t}\,dt=k!$ for the moments. Marks: estimator 6, unbiasedness 3, variance 3.'
    zh: 求各阶矩可利用 $\int_0^{+\infty}t^ke^{-t}\,dt=k!$。评分：估计量 6 分，无偏性 3 分，方差 3 分。
  points: 12
  examYear: 2026

- chapter: 假设检验
  type: single
  stem:
    en: A sample of 16 from $N(\mu,4)$ tests $H_0:\mu=10$, rejecting when $\overline X>11$. What is the probability of a type II error if $\mu=11.5$?
    zh: 从总体 $N(\mu,4)$ 中抽取容量为 16 的样本检验 $H_0:\mu=10$，拒绝域为 $\overline X>11$。当 $\mu=11.5$ 时，犯第二类错误的概率为
  options: [$1-\Phi(1)$, $1-\Phi(2)$, $\Phi(1)$, $1-\Phi(0.25)$]
  answer: A
  explanation:
    en: The sample mean has standard deviation 0.5, so $P\{\overline X\le 11\}=\Phi(-1)=1-\Phi(1)$.
    zh: 样本均值的标准差为 0.5，故 $P\{\overline X\le 11\}=\Phi(-1)=1-\Phi(1)$。
  points: 5
