const BULLET_PREFIX = /^[•\-*]\s+/;
const HEADING_MAX_LENGTH = 40;

function parseLine(line) {
  if (BULLET_PREFIX.test(line)) return { type: 'bullet', text: line.replace(BULLET_PREFIX, '') };
  if (line.endsWith(':') && line.length <= HEADING_MAX_LENGTH) {
    return { type: 'heading', text: line.slice(0, -1) };
  }
  return { type: 'paragraph', text: line };
}

/** Splits a plain-text brief into `{ type, text }` blocks of type 'heading', 'bullet' or 'paragraph'. */
export function parseBrief(brief) {
  return brief
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map(parseLine);
}
