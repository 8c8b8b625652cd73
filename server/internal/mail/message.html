<!doctype html>
<html lang="{{.Language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Subject}}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#F4F6FA;color:#16202E;font:15px/24px Inter,-apple-system,'PingFang SC','Microsoft YaHei',sans-serif">
  <div style="max-width:440px;margin:0 auto;padding:24px;border-radius:12px;background:#FFFFFF">
    <p style="margin:0 0 16px;color:#0066E0;font-size:17px;font-weight:700">Ashore 上岸</p>
    <h1 style="margin:0 0 12px;font-size:22px;line-height:28px">{{.Subject}}</h1>
    <p style="margin:0 0 20px">{{.Body}}</p>
    {{with .Code}}
    <p style="margin:0 0 20px;padding:16px;border-radius:10px;background:#E6F0FD;color:#0A47A8;font-size:30px;line-height:36px;font-weight:700;letter-spacing:6px;text-align:center">{{.}}</p>
    {{end}}
    {{if .ActionURL}}
    <a href="{{.ActionURL}}" style="display:block;margin:0 0 20px;padding:12px;border-radius:10px;background:#0066E0;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">{{.ActionLabel}}</a>
    {{end}}
    <p style="margin:0;color:#5B6778;font-size:13px;line-height:20px">{{.Footer}}</p>
  </div>
</body>
</html>
