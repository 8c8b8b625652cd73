<!doctype html>
<html lang="{{.Text.languageTag}}">
{{template "head" .Text.privacyTitle}}
{{template "header" .}}
<main class="document">
  <h1>{{.Text.privacyTitle}}</h1>
  {{if eq .Language "zh"}}
  <h2>我们保存哪些信息</h2>
  <p>你的邮箱、昵称和语言，以及密码的哈希值；你填写的备考目标、各科水平、考试日期和时区；你的复习计划、答题记录、模考成绩、错题本、笔记、纠错反馈和提醒；以及课程购买记录、观看进度、课堂发言和作业（含照片）。</p>
  <h2>信息的用途</h2>
  <p>用于登录、制定计划、批改答案、在你的设备之间同步，以及发送账号邮件和你开启的提醒。上岸不含广告和第三方追踪。</p>
  <h2>谁能看到</h2>
  <p>同一课堂的老师和同学能看到你的昵称和发言。授课老师还能看到你的邮箱、已学完的课次数和你提交的作业。编辑能看到你的纠错反馈和昵称。管理员在处理账号问题时能看到你的账号信息。邮件服务商会处理发给你的邮件。</p>
  <h2>设备上的数据</h2>
  <p>为了离线学习，题库、计划和错题本会保存在你的设备上。这些网页不使用 Cookie。</p>
  <h2>账号安全</h2>
  <p>为防止他人猜测密码，我们会按邮箱和 IP 地址的哈希值统计尝试次数，计数在 1 小时内删除。为避免他人输错密码影响你登录，你登录时所用 IP 地址的哈希值会保存 90 天。</p>
  <h2>更正与删除</h2>
  <p>你可以在“我的”页面修改资料或注销账号。注销后，你的资料、答题记录、计划和提醒会立即删除，无法恢复。</p>
  {{else}}
  <h2>What we store</h2>
  <p>Your email address, name, language and a hash of your password. The target, levels, exam date and time zone that you enter. Your plan, answers, mock exam results, notebook, notes, problem reports and reminders. Your course purchases, viewing progress, class messages and homework, with its photos.</p>
  <h2>What it is for</h2>
  <p>To sign you in, build your plan, mark your answers, keep your devices in step, and send account emails and the reminders that you turn on. Ashore has no advertising and no third-party tracking.</p>
  <h2>Who sees it</h2>
  <p>Teachers and classmates see your name and your messages in a class. A course’s teachers also see your email address, how many of its classes you have watched and the homework that you hand in. Editors see your name on the problems that you report. Administrators see your account details when they manage accounts. Our email provider handles the emails that we send you.</p>
  <h2>On your device</h2>
  <p>The question bank, your plan and your notebook are kept on your device so that you can study offline. These pages set no cookies.</p>
  <h2>Security</h2>
  <p>To stop password guessing, we count attempts by a hash of the email address and of the IP address. The counts are deleted within an hour. We keep a hash of each IP address that you sign in from for 90 days, so that someone else’s guesses do not lock you out.</p>
  <h2>Changing and deleting</h2>
  <p>You can change your profile or delete your account under Me. Deleting erases your profile, answers, plan and reminders at once, and cannot be undone.</p>
  {{end}}
  {{template "backToSignIn" .}}
</main>
{{template "footer" .}}
</html>
