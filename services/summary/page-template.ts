import { COLOR_SETS } from '@/constants/theme';
import { STRIP_SIDE } from '@/utils/day-strip';

// Paper is light, whatever the phone's theme.
const { text, muted, border, inset } = COLOR_SETS.light.normal;

const STYLE = `
@page { margin: 16mm }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { font: 10.5pt/1.4 system-ui, -apple-system, Roboto, sans-serif; color: ${text}; background: #fff; overflow-wrap: anywhere }
h1 { font-size: 20pt; line-height: 1.2 }
h2 { font-size: 13pt; margin: 18pt 0 4pt; break-after: avoid }
h3 { font-size: 1em; break-after: avoid }
.small, th { color: ${muted}; font-size: 9pt; font-weight: 400 }
.small { break-after: avoid }
dl { display: flex; flex-wrap: wrap; gap: 6pt; margin-top: 12pt }
dl div { flex: 1 0 auto; padding: 6pt 9pt; border: 1px solid ${border}; border-radius: 8pt }
dd { font-size: 13pt; font-weight: 700 }
table { width: 100%; margin-top: 4pt; border-collapse: collapse }
tr { break-inside: avoid }
.totals td, .totals th { padding: 3pt 0 3pt 8pt; border-bottom: 1px solid ${border}; text-align: right; white-space: nowrap }
.totals tr > :first-child { width: 55%; padding-left: 0; text-align: left; white-space: normal }
.who { display: flex; align-items: baseline; gap: 6pt }
.key { flex: none; min-width: 30pt; padding: 1pt 3pt; border-radius: 4pt; font-size: 9pt; font-weight: 600; text-align: center }
.days th { width: 1%; padding-right: 8pt; text-align: left; white-space: nowrap }
.days td { padding: 1.5pt 0 }
.hours { display: flex; font-size: 8pt; color: ${muted} }
.hours span { flex: 1; padding-left: 2pt; border-left: 1px solid ${border}; white-space: nowrap }
.strip { display: block; width: 100%; height: 18pt; border-radius: 4pt }
.strip text { font-size: 7pt; text-anchor: middle; dominant-baseline: central }
article { padding: 5pt 0; border-top: 1px solid ${border} }
.entry { break-inside: avoid }
.written { white-space: pre-wrap }
/* The page's end scrolls clear of the crisis button. */
@media screen { body { padding: 16px 16px 96px } }
@media screen and (max-width: 480px) {
  .strip text { display: none }
  dd { font-size: 1em }
  dl div { padding: 6pt }
  .who { min-width: 8em }
  .totals { font-size: 9pt }
  .totals td, .totals th { padding-left: 4pt; white-space: normal; overflow-wrap: normal }
  .totals tr > :first-child { width: auto; overflow-wrap: anywhere }
  .hours span { min-width: 0; overflow: hidden }
}`;

/**
 * A Mustache template. Every value goes in through double braces, which escape it, and the page's
 * policy lets it run no script and fetch nothing.
 */
export const PAGE_TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>{{words.title}}</title>
<style>${STYLE}</style>
</head>
<body><main aria-label="{{words.title}}">
<h1>{{words.title}}</h1>
<p>{{range}}</p>
{{#remarks}}<p class="small">{{.}}</p>{{/remarks}}
<dl>{{#figures}}<div><dt class="small">{{label}}</dt><dd>{{value}}</dd></div>{{/figures}}</dl>

{{#members.length}}
<h2>{{words.totals}}</h2>
<p class="small">{{words.totalsExplained}}</p>
<table class="totals">
<thead><tr><th>{{words.who}}</th><th>{{words.time}}</th><th>{{words.share}}</th><th>{{words.presence}}</th></tr></thead>
{{#members}}<tr>
<td><div class="who"><span class="key" style="background: {{color}}; color: {{ink}}">{{initials}}</span>{{name}}</div></td>
<td>{{time}}</td><td>{{share}}</td><td>{{presence}}</td>
</tr>{{/members}}
</table>
{{/members.length}}

<h2>{{words.days}}</h2>
<p class="small">{{words.daysExplained}}</p>
<table class="days">
<thead><tr><td></td><td><div class="hours">{{#hours}}<span>{{.}}</span>{{/hours}}</div></td></tr></thead>
{{#days}}<tr><th scope="row">{{date}}</th><td><svg class="strip" role="img" aria-label="{{spoken}}">
<rect x="{{covered.x}}%" width="{{covered.width}}%" height="100%" fill="${inset}"/>
<svg viewBox="0 0 ${STRIP_SIDE} ${STRIP_SIDE}" preserveAspectRatio="none">{{#paths}}<path fill="{{color}}" d="{{path}}"/>{{/paths}}</svg>
{{#labels}}<text x="{{x}}%" y="{{y}}%" fill="{{ink}}">{{text}}</text>{{/labels}}
</svg></td></tr>{{/days}}
</table>

{{#entries.length}}
<h2>{{words.entries}}</h2>
{{#entries}}<article class="entry">
<p><b>{{name}}</b> <span class="small">{{when}}</span></p>
{{#status}}<p class="written"><i>{{.}}</i></p>{{/status}}
{{#notes}}<p class="written">{{.}}</p>{{/notes}}
</article>{{/entries}}
{{/entries.length}}

{{#journal.length}}
<h2>{{words.journal}}</h2>
{{#journal}}<article>
{{#title}}<h3>{{.}}</h3>{{/title}}
<p class="small">{{byline}}</p>
<p class="written">{{body}}</p>
</article>{{/journal}}
{{/journal.length}}
</main></body>
</html>`;
