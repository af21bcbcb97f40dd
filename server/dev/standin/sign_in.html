<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Stand-in publisher</title>
<style>
    body { margin: 0; padding: 24px 20px; background: #15171e; color: #ececf4; font: 15px/1.4 system-ui, sans-serif; }
    h1 { margin: 0; font-size: 22px; }
    p { margin: 4px 0 20px; color: #a9adcb; }
    a { display: block; padding: 12px; border-radius: 8px; background: #0a66c2; color: #fff; font-weight: 600; text-align: center; text-decoration: none; }
    a + p { font-size: 13px; text-align: center; }
    .cancel { background: #2a2d38; }
</style>
<h1>Stand-in publisher</h1>
<p>Choose a test account. No password is needed.</p>
{{range .Accounts}}
<a href="{{$.URL}}&account={{.ID}}">{{.Name}}</a>
<p>{{.Description}}</p>
{{end}}
<a class="cancel" href="{{.URL}}&account=cancel">Cancel</a>
</html>
