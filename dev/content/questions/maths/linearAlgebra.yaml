- chapter: 行列式
  type: single
  stem:
    en: Let $A$ be a $3\times 3$ matrix with $|A|=2$ and adjugate $A^*$. Find $|2A^{-1}+A^*|$.
    zh: 设 $A$ 为 $3\times 3$ 矩阵，$|A|=2$，$A^*$ 为其伴随矩阵，求 $|2A^{-1}+A^*|$。
  options: [$2$, $8$, $16$, $32$]
  answer: D
  explanation:
    en: Since $A^*=|A|A^{-1}=2A^{-1}$, the determinant is $|4A^{-1}|=4^3\cdot\frac{1}{2}=32$.
    zh: 由 $A^*=|A|A^{-1}=2A^{-1}$，所求行列式为 $|4A^{-1}|=4^3\cdot\frac{1}{2}=32$。
  points: 5
  examYear: 2019

- chapter: 行列式
  type: fill
  stem: $\begin{vmatrix}3&1&1&1\\1&3&1&1\\1&1&3&1\\1&1&1&3\end{vmatrix}=$ ____
  answer: ['48']
  explanation:
    en: 'Add all columns to the first, factor out 6 and subtract the first row from the others: $6\times 2^3=48$.'
    zh: 各列加到第一列，提出公因子 6，再用其余各行减去第一行，得 $6\times 2^3=48$。
  points: 5

- chapter: 矩阵
  type: single
  stem:
    en: A square matrix satisfies $A^2-A-4E=O$, where $E$ is the identity. Find $(A-2E)^{-1}$.
    zh: 设方阵满足 $A^2-A-4E=O$，其中 $E$ 为单位矩阵，求 $(A-2E)^{-1}$。
  options:
    - $A+E$
    - $\frac{1}{2}(A-E)$
    - $\frac{1}{2}(A+E)$
    - $\frac{1}{4}(A+2E)$
  answer: C
  explanation:
    en: $(A-2E)(A+E)=A^2-A-2E=2E$, so the inverse is $\frac{1}{2}(A+E)$.
    zh: $(A-2E)(A+E)=A^2-A-2E=2E$，故逆矩阵为 $\frac{1}{2}(A+E)$。
  points: 5
  examYear: 2019

- chapter: 矩阵
  type: fill
  stem:
    en: Let $\alpha=(1,2,-1)^T$, $\beta=(2,1,1)^T$ and $A=\alpha\beta^T$. The trace of $A^4$ is ____.
    zh: 设 $\alpha=(1,2,-1)^T$，$\beta=(2,1,1)^T$，$A=\alpha\beta^T$，则 $A^4$ 的迹为 ____。
  answer: ['81']
  explanation:
    en: $\beta^T\alpha=3$, so $A^4=3^3A$ and $\operatorname{tr}A^4=27\times 3=81$.
    zh: $\beta^T\alpha=3$，故 $A^4=3^3A$，$\operatorname{tr}A^4=27\times 3=81$。
  points: 5

- chapter: 向量
  type: single
  stem:
    en: If $\alpha_1,\alpha_2,\alpha_3$ are linearly independent, which set is linearly dependent?
    zh: 设 $\alpha_1,\alpha_2,\alpha_3$ 线性无关，则下列向量组线性相关的是
  options:
    - $\alpha_1+\alpha_2,\ \alpha_2+\alpha_3,\ \alpha_3-\alpha_1$
    - $\alpha_1+\alpha_2,\ \alpha_2+\alpha_3,\ \alpha_3+\alpha_1$
    - $\alpha_1,\ \alpha_1+\alpha_2,\ \alpha_2+\alpha_3$
    - $\alpha_1+2\alpha_2,\ \alpha_2+3\alpha_3,\ \alpha_3-\alpha_1$
  answer: A
  explanation:
    en: $(\alpha_1+\alpha_2)-(\alpha_2+\alpha_3)+(\alpha_3-\alpha_1)=0$. The coefficient matrix of each other set has a non-zero determinant.
    zh: $(\alpha_1+\alpha_2)-(\alpha_2+\alpha_3)+(\alpha_3-\alpha_1)=0$。其余各组的系数矩阵行列式均不为零。
  points: 5

- chapter: 向量
  type: fill
  stem:
    en: The vectors $(1,2,1)^T$, $(2,3,t)^T$ and $(1,0,5)^T$ are linearly dependent when $t=$ ____.
    zh: 若向量 $(1,2,1)^T$，$(2,3,t)^T$，$(1,0,5)^T$ 线性相关，则 $t=$ ____。
  answer: ['4']
  explanation:
    en: Their determinant is $2t-8$, which vanishes at $t=4$.
    zh: 三个向量构成的行列式为 $2t-8$，令其为零得 $t=4$。
  points: 5
  examYear: 2019

- chapter: 线性方程组
  type: single
  stem:
    en: A $4\times 4$ matrix $A$ has rank 3. How many vectors are in a basis of the solutions of $A^*x=0$, where $A^*$ is the adjugate?
    zh: 设 $4\times 4$ 矩阵 $A$ 的秩为 3，则 $A^*x=0$（$A^*$ 为伴随矩阵）的基础解系所含向量的个数为
  options: [$1$, $2$, $3$, $4$]
  answer: C
  explanation:
    en: $r(A)=n-1$ gives $r(A^*)=1$, so the solution space has dimension $4-1=3$.
    zh: 由 $r(A)=n-1$ 得 $r(A^*)=1$，故解空间的维数为 $4-1=3$。
  points: 5

- chapter: 线性方程组
  type: written
  stem:
    en: |-
      For which $a$ does the system have one solution, none, or infinitely many? Give the general solution in the last case.

      $$\begin{cases}x_1+x_2+x_3=1\\x_1+2x_2+ax_3=2\\x_1+4x_2+a^2x_3=4\end{cases}$$
    zh: |-
      当 $a$ 为何值时，方程组有唯一解、无解、有无穷多解？有无穷多解时求出通解。

      $$\begin{cases}x_1+x_2+x_3=1\\x_1+2x_2+ax_3=2\\x_1+4x_2+a^2x_3=4\end{cases}$$
  answer:
    en: |-
      The determinant is $(a-1)(a-2)$, so the solution is unique for $a\ne 1,2$.
      For $a=1$, elimination gives $x_2=1$ and $x_1+x_3=0$, so there are infinitely many: $x=(0,1,0)^T+k(-1,0,1)^T$.
      For $a=2$, it gives $x_1=0$ and $x_2+x_3=1$, so there are infinitely many: $x=(0,1,0)^T+k(0,-1,1)^T$.
      The system is never inconsistent.
    zh: |-
      系数行列式为 $(a-1)(a-2)$，故 $a\ne 1,2$ 时有唯一解。
      当 $a=1$ 时，消元得 $x_2=1$，$x_1+x_3=0$，有无穷多解：$x=(0,1,0)^T+k(-1,0,1)^T$。
      当 $a=2$ 时，消元得 $x_1=0$，$x_2+x_3=1$，有无穷多解：$x=(0,1,0)^T+k(0,-1,1)^T$。
      不存在无解的情形。
  explanation:
    en: 'The right-hand side equals the second column, so a solution always exists. Marks: determinant and unique case 4, each general solution 3, no inconsistent case 2.'
    zh: 常数列恰为系数矩阵的第二列，故方程组恒有解。评分：行列式及唯一解 4 分，两个通解各 3 分，说明不会无解 2 分。
  points: 12
  examYear: 2024

- chapter: 特征值和特征向量
  type: single
  stem:
    en: Which matrix is not similar to a diagonal matrix?
    zh: 下列矩阵中不能相似对角化的是
  options:
    - $\begin{pmatrix}1&2\\0&3\end{pmatrix}$
    - $\begin{pmatrix}3&1\\-1&1\end{pmatrix}$
    - $\begin{pmatrix}1&2\\2&1\end{pmatrix}$
    - $\begin{pmatrix}1&1\\2&2\end{pmatrix}$
  answer: B
  explanation:
    en: The matrix with trace 4 and determinant 4 has the double eigenvalue 2, but $r(A-2E)=1$ leaves one independent eigenvector. Each other matrix has two distinct eigenvalues.
    zh: 迹为 4、行列式为 4 的矩阵有二重特征值 2，而 $r(A-2E)=1$，只有一个线性无关的特征向量。其余矩阵都有两个不同的特征值。
  points: 5
  examYear: 2026

- chapter: 特征值和特征向量
  type: fill
  stem:
    en: A $3\times 3$ matrix $A$ has eigenvalues $1,-1,2$, and $B=A^2+A+E$. Then $\operatorname{tr}B=$ ____ and $|B|=$ ____.
    zh: 设 $3\times 3$ 矩阵 $A$ 的特征值为 $1,-1,2$，$B=A^2+A+E$，则 $\operatorname{tr}B=$ ____，$|B|=$ ____。
  answer: ['11', '21']
  explanation:
    en: Substituting into $\lambda^2+\lambda+1$ gives the eigenvalues 3, 1 and 7, with sum 11 and product 21.
    zh: 代入 $\lambda^2+\lambda+1$ 得特征值 3、1、7，其和为 11，积为 21。
  points: 5
  examYear: 2025

- chapter: 特征值和特征向量
  type: written
  stem:
    en: Let $A=\begin{pmatrix}3&0&1\\0&1&0\\1&0&3\end{pmatrix}$. Find an orthogonal $Q$ such that $Q^TAQ$ is diagonal, and the maximum of $x^TAx$ subject to $x^Tx=1$.
    zh: 设 $A=\begin{pmatrix}3&0&1\\0&1&0\\1&0&3\end{pmatrix}$，求正交矩阵 $Q$ 使 $Q^TAQ$ 为对角矩阵，并求 $x^TAx$ 在条件 $x^Tx=1$ 下的最大值。
  answer:
    en: |-
      $|\lambda E-A|=(\lambda-1)(\lambda-2)(\lambda-4)$. Unit eigenvectors for 1, 2 and 4 are $q_1=(0,1,0)^T$, $q_2=\frac{1}{\sqrt2}(1,0,-1)^T$ and $q_3=\frac{1}{\sqrt2}(1,0,1)^T$.
      With $Q=(q_1,q_2,q_3)$, $Q^TAQ=\operatorname{diag}(1,2,4)$.
      Putting $x=Qy$ gives $y_1^2+2y_2^2+4y_3^2\le 4$, so the maximum is 4, at $x=q_3$.
    zh: |-
      $|\lambda E-A|=(\lambda-1)(\lambda-2)(\lambda-4)$。特征值 1、2、4 对应的单位特征向量为 $q_1=(0,1,0)^T$，$q_2=\frac{1}{\sqrt2}(1,0,-1)^T$，$q_3=\frac{1}{\sqrt2}(1,0,1)^T$。
      令 $Q=(q_1,q_2,q_3)$，则 $Q^TAQ=\operatorname{diag}(1,2,4)$。
      作变换 $x=Qy$ 得 $y_1^2+2y_2^2+4y_3^2\le 4$，故最大值为 4，在 $x=q_3$ 处取得。
  explanation:
    en: 'An orthogonal change of variables preserves length. Marks: eigenvalues 3, eigenvectors 3, orthogonal matrix 3, maximum 3.'
    zh: 正交变换保持向量长度不变。评分：特征值、特征向量、正交矩阵、最大值各 3 分。
  points: 12
  examYear: 2026

- chapter: 二次型
  type: single
  stem:
    en: For which $t$ is $f=x_1^2+2x_2^2+3x_3^2+2x_1x_2+2tx_2x_3$ positive definite?
    zh: 当 $t$ 满足什么条件时，二次型 $f=x_1^2+2x_2^2+3x_3^2+2x_1x_2+2tx_2x_3$ 正定？
  options: [$|t|<\sqrt6$, $|t|>\sqrt3$, $|t|\le\sqrt3$, $|t|<\sqrt3$]
  answer: D
  explanation:
    en: The leading principal minors are $1,\ 1,\ 3-t^2$, and all must be positive.
    zh: 各阶顺序主子式为 $1,\ 1,\ 3-t^2$，正定当且仅当它们全大于零。
  points: 5

- chapter: 二次型
  type: single
  stem:
    en: What is the normal form of $f=x_1^2+4x_1x_2+x_2^2+2x_3^2$?
    zh: 二次型 $f=x_1^2+4x_1x_2+x_2^2+2x_3^2$ 的规范形为
  options:
    - $y_1^2+y_2^2-y_3^2$
    - $y_1^2+y_2^2+y_3^2$
    - $y_1^2-y_2^2-y_3^2$
    - $y_1^2-y_2^2$
  answer: A
  explanation:
    en: $f=(x_1+2x_2)^2-3x_2^2+2x_3^2$ has two positive squares and one negative square.
    zh: 配方得 $f=(x_1+2x_2)^2-3x_2^2+2x_3^2$，正惯性指数为 2，负惯性指数为 1。
  points: 5
  examYear: 2025
