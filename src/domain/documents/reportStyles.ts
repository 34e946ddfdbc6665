import { colors } from '../../constants/theme';

export const REPORT_CSS = `
@page { size: letter; margin: 0.5in; @bottom-right { content: counter(page) " / " counter(pages); font: 7.5pt Helvetica, Arial, sans-serif; color: ${colors.muted}; } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; font: 8.5pt/1.35 Helvetica, Arial, sans-serif; color: ${colors.ink}; overflow-wrap: anywhere; }
h1, h2, h3, p, dl, dd { margin: 0; }
h1 { font-size: 17pt; line-height: 1.15; }
h2 { margin: 12pt 0 4pt; font-size: 10.5pt; color: ${colors.brand}; break-after: avoid; }
h3 { margin: 8pt 0 3pt; font-size: 9pt; break-after: avoid; }
header { display: flex; align-items: center; gap: 10pt; margin-bottom: 8pt; padding-bottom: 8pt; border-bottom: 2pt solid ${colors.brand}; }
header .mark { flex: none; width: 36pt; height: 36pt; }
header .titles { flex: 1; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 3pt 4pt; border: 0.5pt solid ${colors.outline}; text-align: left; vertical-align: top; }
th { background: ${colors.quiet}; font-size: 7.5pt; vertical-align: bottom; overflow-wrap: normal; }
dl { display: flex; flex-wrap: wrap; border: solid ${colors.outline}; border-width: 0.5pt 0 0 0.5pt; }
dl > div { flex: 1 0 25%; min-width: 0; padding: 3pt 5pt; border: solid ${colors.outline}; border-width: 0 0.5pt 0.5pt 0; break-inside: avoid; }
dl > .wide { flex-basis: 100%; }
dt { font-size: 6.5pt; font-weight: bold; letter-spacing: 0.3pt; text-transform: uppercase; color: ${colors.muted}; }
dd { min-height: 11pt; }
dd, .multiline { white-space: pre-line; }
.code { font-family: Menlo, 'DejaVu Sans Mono', monospace; font-size: 0.92em; }
.muted { color: ${colors.muted}; }
.success { color: ${colors.success}; font-weight: bold; }
.warning { color: ${colors.warning}; font-weight: bold; }
.danger { color: ${colors.danger}; font-weight: bold; }
.nowrap { white-space: nowrap; }
.center { text-align: center; }
`;
