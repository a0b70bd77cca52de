@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../fonts/Inter-SemiBold.ttf');
}

@page {
  size: A4;
  margin: 16mm 16mm 20mm;

  @bottom-left {
    content: string(footer);
    width: 150mm;
    font: 7.5pt Inter, sans-serif;
    color: #5b6b82;
  }

  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    font: 7.5pt Inter, sans-serif;
    color: #5b6b82;
  }
}

body {
  margin: 0;
  font: 9pt/1.45 Inter, sans-serif;
  color: #0f172a;
  overflow-wrap: break-word;
  string-set: footer attr(data-footer);
}

h1, h2, h3, p, dl, dd { margin: 0; }
h1, h2, h3, th, b { font-weight: 600; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
td, th { padding: 0; text-align: left; vertical-align: top; }
tr { break-inside: avoid; }

.muted { color: #5b6b82; }
.multiline { white-space: pre-line; }

.overline, thead th {
  font-size: 6.8pt;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
  color: #5b6b82;
}

header { display: flex; align-items: flex-start; margin-bottom: 7mm; }
header img { flex: none; max-width: 40mm; max-height: 20mm; margin-right: 5mm; }
.company { flex: 1; min-width: 0; }
header h2 { font-size: 13pt; line-height: 1.25; margin-bottom: 1mm; }
.heading { flex: none; width: 70mm; text-align: right; }
.heading h1 { font-size: 21pt; line-height: 1.1; letter-spacing: -0.02em; color: #2563eb; }
.reference { margin: 2mm 0 1mm; font-size: 10.5pt; font-weight: 600; }

.draft {
  display: inline-block;
  padding: 0.3mm 3mm;
  border-radius: 3mm;
  background: #fef3c7;
  color: #b45309;
}

.summary { margin-bottom: 5mm; border-radius: 3.5mm; background: #f1f5f9; }
.summary td { padding: 4.5mm 0 4.5mm 5mm; }
.summary b { display: block; margin-top: 1mm; font-size: 10.5pt; line-height: 1.3; }
.summary .amount { width: 58mm; padding-right: 5mm; text-align: right; }
.summary .amount b { font-size: 17pt; letter-spacing: -0.02em; }

h3 { margin-bottom: 1mm; font-size: 11pt; break-after: avoid; }

.lines { margin-bottom: 5mm; font-feature-settings: 'tnum'; }
.lines thead th { padding: 2mm 0 2mm 2mm; border-bottom: 0.9pt solid #0f172a; text-align: right; }
.lines td { padding: 1.7mm 0 1.7mm 2mm; border-bottom: 0.5pt solid #e2e8f0; text-align: right; }
.lines .description, .lines thead .description {
  padding-left: 0;
  text-align: left;
  white-space: pre-line;
  font-feature-settings: normal;
}
.lines .qty { width: 23mm; }
.lines .price { width: 27mm; }
.lines .rate { width: 14mm; }
.lines .net { width: 28mm; }
.lines .chapter { break-after: avoid; }
.lines .chapter td { padding-top: 4.5mm; font-size: 9.5pt; font-weight: 600; color: #1d4ed8; }

.closing { break-inside: avoid; }
.totals { width: 108mm; margin-left: auto; }
.totals td { padding: 1.1mm 4mm; }
.totals .figure { width: 45mm; padding-left: 0; text-align: right; }
.total { margin-top: 2mm; border-radius: 3mm; background: #2563eb; color: #fff; }
.total td { padding: 2.6mm 4mm; font-size: 12pt; font-weight: 600; }

.terms { margin-top: 6mm; }

/* The signatures never stand alone on a page. */
.acceptance { margin-top: 5mm; break-before: avoid; break-inside: avoid; }
.signatures { margin-top: 14mm; }
.signatures .gap { width: 14mm; }
.signature { padding-top: 1.5mm; border-top: 0.75pt solid #5b6b82; }
