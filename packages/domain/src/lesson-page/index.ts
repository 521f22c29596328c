import { Marked } from 'marked';
import { LESSON_IMAGE_PATH } from '../lessons/index.ts';
import type { Colors } from '../look/index.ts';
import { escapeHtml, type Language } from '../text/index.ts';

const IMAGE_ADDRESS = new RegExp(`^${LESSON_IMAGE_PATH}[\\w-]+$`);
const LINK_ADDRESS = /^(https?:\/\/|mailto:|tel:)/i;

const markdown = new Marked({
  gfm: true,
  breaks: true,
  tokenizer: {
    // Raw HTML stays text, and a tilde is a range ("70~99"), not a strike-through.
    html: () => undefined,
    tag: () => undefined,
    del: () => undefined,
  },
  renderer: {
    link({ href, tokens }) {
      const text = this.parser.parseInline(tokens);
      return LINK_ADDRESS.test(href)
        ? `<a href="${escapeHtml(href)}" target="_blank" rel="noopener noreferrer">${text}</a>`
        : text;
    },
    image: ({ href, text }) =>
      IMAGE_ADDRESS.test(href) ? `<img src="${href}" alt="${escapeHtml(text)}">` : escapeHtml(text),
  },
});

export const lessonHtml = (body: string): string => markdown.parse(body, { async: false });

export interface LessonPage {
  title: string;
  body: string;
  language: Language;
  /** The server's origin. */
  origin: string;
  colors: Colors;
}

/** A whole document that can run no script and load nothing but our server's lesson images. */
export function lessonPage({ title, body, language, origin, colors }: LessonPage): string {
  const policy = `default-src 'none'; style-src 'unsafe-inline'; img-src ${origin}${LESSON_IMAGE_PATH}`;
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${escapeHtml(policy)}">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>${escapeHtml(title)}</title>
<style>
html { font: -apple-system-body; background: ${colors.ground}; color: ${colors.text}; }
body { margin: 0; padding: 0 16px 24px; font: 1rem/1.6 -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; overflow-wrap: break-word; word-break: keep-all; }
h1 { font-size: min(1.75rem, 40px); line-height: 1.2; margin: 8px 0 16px; }
h2, h3 { font-size: min(1.25rem, 34px); line-height: 1.3; margin: 24px 0 8px; }
p, ul, ol { margin: 0 0 12px; } ul, ol { padding-left: 24px; } li { margin-bottom: 4px; }
a { color: ${colors.action}; } img { max-width: 100%; border-radius: 16px; } pre { white-space: pre-wrap; }
blockquote { margin: 16px 0; padding: 16px; border-radius: 16px; background: ${colors.actionTint}; }
blockquote p:last-child { margin: 0; }
table { width: 100%; font-size: 0.875rem; margin: 16px 0; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: 8px 12px 8px 0; border-bottom: 1px solid ${colors.line}; text-align: start; vertical-align: top; }
</style></head><body><h1>${escapeHtml(title)}</h1>${lessonHtml(body)}</body></html>`;
}
