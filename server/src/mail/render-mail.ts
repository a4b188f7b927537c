import type { MailContent, MailSection } from './templates.js';

/** Mail clients drop style sheets, so every style is inline. */
const STYLES = {
  body: 'margin:0;padding:16px;background:#FAF7F1',
  card: 'max-width:480px;margin:0 auto;border-radius:20px;overflow:hidden;background:#FFFFFF;color:#1B1A17;font:17px/1.6 system-ui,Tahoma,sans-serif',
  banner:
    'padding:14px 24px;background:#1D4F86;color:#FFFFFF;font-size:20px;font-weight:600;text-align:center',
  section: 'padding:20px 24px',
  heading: 'margin:0;font-size:21px;line-height:1.4',
  code: 'margin:12px 0 0;padding:8px;border-radius:12px;background:#E4ECF6;color:#1D4F86;font-size:34px;font-weight:700;letter-spacing:6px;text-align:center',
  paragraph: 'margin:12px 0 0',
  divider: 'margin:0 24px;border:0;border-top:1px solid #E4ECF6',
};

export function renderText({ code, english, arabic }: MailContent): string {
  return [english, arabic]
    .flatMap(({ heading, paragraphs }) => [
      code ? `${heading}: ${code}` : heading,
      ...paragraphs,
    ])
    .join('\n\n');
}

function renderSection(
  attributes: string,
  { heading, paragraphs }: MailSection,
  code: string | undefined,
): string {
  return [
    `<div ${attributes} style="${STYLES.section}">`,
    `<h1 style="${STYLES.heading}">${heading}</h1>`,
    code ? `<p dir="ltr" style="${STYLES.code}">${code}</p>` : '',
    ...paragraphs.map(text => `<p style="${STYLES.paragraph}">${text}</p>`),
    '</div>',
  ].join('\n');
}

/** The content holds no user input, so it is not escaped. */
export function renderHtml(content: MailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${content.subject}</title>
</head>
<body style="${STYLES.body}">
<div style="${STYLES.card}">
<div style="${STYLES.banner}">Naqous · <span lang="ar">ناقوس</span></div>
${renderSection('lang="en" dir="ltr"', content.english, content.code)}
<hr style="${STYLES.divider}">
${renderSection('lang="ar" dir="rtl"', content.arabic, content.code)}
</div>
</body>
</html>`;
}
