import { markLineDirection } from '../bidi';

const HTML_TAG = /<[a-z][^>]*>/i;
const BLANK_LINES = /\n\s*\n/;
// The start of a line of text: a block that does not go straight into another block, or a line break.
const LINE_START =
  /(<(?:p|h[1-6]|li|blockquote|figcaption|br)\b[^>]*>)\s*(?!\s|<\/|<(?:p|h[1-6]|ul|ol|img|figure|div)\b)/gi;

function wrapParagraphs(text) {
  return text
    .split(BLANK_LINES)
    .map((paragraph) => `<p>${paragraph}</p>`)
    .join('');
}

/**
 * Returns the HTML to display for a lesson's `body`, which may also be plain text. Each line starts with a
 * direction mark, because Android would order an Arabic line that starts with "Figma" as English.
 */
export function prepareLessonHtml(body, direction) {
  const html = HTML_TAG.test(body) ? body : wrapParagraphs(body);
  return html.replace(LINE_START, `$1${markLineDirection('', direction)}`);
}
