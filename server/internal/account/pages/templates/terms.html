<!doctype html>
<html lang="{{.Text.languageTag}}">
{{template "head" .Text.termsTitle}}
{{template "header" .}}
<main class="document">
  <h1>{{.Text.termsTitle}}</h1>
  {{if eq .Language "zh"}}
  <h2>服务内容</h2>
  <p>上岸为考研学生提供复习计划、题库练习和课程。上岸与教育部、考试机构及招生单位均无隶属关系，不承诺任何分数或录取结果。考试日期和考试大纲以官方公告为准。</p>
  <h2>你的账号</h2>
  <p>账号仅限本人使用。请使用你能收信的邮箱注册，并妥善保管密码。</p>
  <h2>学习内容</h2>
  <p>题目、解析和课程仅供个人学习，不得转售、录制或公开传播。内容可能存在错误，我们会持续更正。</p>
  <h2>购买与退款</h2>
  <p>付费课程通过应用商店购买，退款按应用商店的规则办理。退款后，相应课程将无法继续学习。</p>
  <h2>行为规范</h2>
  <p>请尊重老师和同学。不得发布违法、辱骂或广告内容，不得干扰服务运行，否则账号可能被停用。</p>
  <h2>停止使用</h2>
  <p>你可以随时在“我的”页面注销账号。</p>
  {{else}}
  <h2>The service</h2>
  <p>Ashore offers study plans, practice questions and courses for the postgraduate entrance exam. It is not affiliated with the Ministry of Education, an exam authority or a university, and it promises no score or admission. For exam dates and syllabuses, the official notices prevail.</p>
  <h2>Your account</h2>
  <p>An account is for one person. Register with an email address that you can read, and keep your password to yourself.</p>
  <h2>Study content</h2>
  <p>Questions, explanations and courses are for your own study. Do not resell, record or publish them. They can contain mistakes, which we correct as we find them.</p>
  <h2>Purchases and refunds</h2>
  <p>Paid courses are bought through your app store, and its refund rules apply. A refund ends your access to the course.</p>
  <h2>Conduct</h2>
  <p>Respect teachers and classmates. Do not post unlawful, abusive or advertising content, and do not disrupt the service. An account that does may be suspended.</p>
  <h2>Leaving</h2>
  <p>You can delete your account at any time under Me.</p>
  {{end}}
  {{template "backToSignIn" .}}
</main>
{{template "footer" .}}
</html>
