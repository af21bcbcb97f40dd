<!doctype html>
<html lang="{{.Language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<title>{{.Heading}}</title>
</head>
<body style="margin:0;padding:32px 20px;background:#03052E;color:#ECECF4;font:16px/24px -apple-system,Roboto,Arial,sans-serif">
<div style="max-width:440px;margin:0 auto;word-break:keep-all">
<p style="margin:0 0 16px;color:#DBA1FF;font-size:20px;font-weight:700">Ninefold</p>
<div style="padding:24px;border-radius:16px;background:#1C2050">
<h1 style="margin:0 0 12px;color:#ECECF4;font-size:22px;line-height:28px">{{.Heading}}</h1>
{{with .Highlight}}<p style="margin:0 0 12px;color:#8CF7FF;font-size:30px;line-height:38px;font-weight:700">{{.}}</p>{{end}}
<p style="margin:0;color:#A9ADCB">{{.Paragraph}}</p>
{{with .SubmitLabel}}<form method="post"><button style="width:100%;height:50px;margin-top:20px;border:0;border-radius:12px;background:linear-gradient(90deg,#DBA1FF,#8CF7FF);color:#0B0D3A;font:inherit;font-weight:700">{{.}}</button></form>{{end}}
</div>
{{with .UnsubscribeURL}}<p style="margin:16px 0 0;font-size:13px"><a href="{{.}}" style="color:#8CF7FF">{{$.Strings.Unsubscribe}}</a></p>{{end}}
<p style="margin:12px 0 0;color:#A9ADCB;font-size:13px;line-height:18px">{{.Strings.Notice}}</p>
</div>
</body>
</html>
