import escapeHtml from 'escape-html';
import type { Mail } from './mailer';

/** What a mail says. Its text and HTML forms are both made from this, so they never disagree. */
export interface Letter {
  subject: string;
  paragraphs: string[];
  /** A code to type, set large. */
  code?: string;
  link: { label: string; url: string };
  footnote: string;
}

function asText({ subject, paragraphs, code, link, footnote }: Letter): string {
  const blocks = [
    subject,
    ...paragraphs,
    code && `Code: ${code}`,
    `${link.label}:\n${link.url}`,
    footnote,
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

const SANS = `Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif`;
const MONO = `'JetBrains Mono',ui-monospace,Menlo,Consolas,monospace`;

// Mail programs honour little but tables and inline styles. Those that read a style sheet get dark mode.
const STYLE = {
  canvas: 'margin:0;padding:32px 16px;background:#f5f7fb',
  name: `padding:0 4px 12px;font:700 17px/24px ${SANS};color:#2a55cc`,
  card: 'padding:28px 24px;border:1px solid #dce0e9;border-radius:16px;background:#ffffff;word-break:break-word',
  heading: `margin:0 0 12px;font:700 22px/28px ${SANS};color:#161c2d`,
  paragraph: `margin:0 0 20px;font:400 15px/22px ${SANS};color:#4a5673`,
  code: `margin:0 0 20px;padding:16px 8px;border-radius:10px;background:#e6ebf6;font:500 24px/32px ${MONO};letter-spacing:1px;text-align:center;color:#161c2d`,
  button: `display:block;padding:13px 16px;border-radius:10px;background:#2a55cc;font:600 15px/22px ${SANS};text-align:center;text-decoration:none;color:#ffffff`,
  footnote: `padding:16px 4px 0;font:400 13px/19px ${SANS};color:#5c6885`,
};

const DARK = `
.canvas{background:#090b11!important}
.name{color:#7099ff!important}
.card{background:#0e121c!important;border-color:#212839!important}
.heading{color:#e4e9f4!important}
.paragraph,.footnote{color:#97a3bf!important}
.code{background:#151b2e!important;color:#e4e9f4!important}
.button{background:#7099ff!important;color:#090b11!important}`;

const styled = (part: keyof typeof STYLE) => `class="${part}" style="${STYLE[part]}"`;

function asHtml({ subject, paragraphs, code, link, footnote }: Letter): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(subject)}</title>
<style>@media (prefers-color-scheme:dark){${DARK}}</style>
</head>
<body ${styled('canvas')}>
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px">
<tr><td ${styled('name')}>Pomona</td></tr>
<tr><td ${styled('card')}>
<h1 ${styled('heading')}>${escapeHtml(subject)}</h1>
${paragraphs.map((text) => `<p ${styled('paragraph')}>${escapeHtml(text)}</p>`).join('\n')}
${code ? `<p ${styled('code')}>${escapeHtml(code)}</p>` : ''}
<a ${styled('button')} href="${escapeHtml(link.url)}">${escapeHtml(link.label)}</a>
</td></tr>
<tr><td ${styled('footnote')}>${escapeHtml(footnote)}</td></tr>
</table>
</body>
</html>
`;
}

export const composeMail = (to: string, letter: Letter): Mail => ({
  to,
  subject: letter.subject,
  text: asText(letter),
  html: asHtml(letter),
});
