const LINE_BREAK = /\r\n|[\n\r]/
/** CommonMark's inline syntax, with the tables, strikethrough and math of its common extensions. */
const INLINE_SYNTAX = /[\\`*_[\]<>#&~|$]/g
/** A list item, a heading's underline or a table's delimiter row. */
const BLOCK_MARKER = /^([-+=:])/
const ORDERED_LIST_MARKER = /^(\d+)([.)])/
const INDENTATION = /^[ \t]/

function escapeLine(line: string): string {
  return (
    line
      .trimEnd()
      .replace(INLINE_SYNTAX, '\\$&')
      .replace(BLOCK_MARKER, '\\$1')
      .replace(ORDERED_LIST_MARKER, '$1\\$2')
      // A character reference keeps an indented line from becoming a code block or a list item.
      .replace(INDENTATION, (character) => `&#${character.charCodeAt(0)};`)
  )
}

/** Returns Markdown that renders as `text`, with its line breaks and paragraphs. */
export function escapeMarkdown(text: string): string {
  const lines = text.split(LINE_BREAK).map(escapeLine)
  // Two trailing spaces make a hard line break.
  return lines.map((line, index) => (line && lines[index + 1] ? `${line}  ` : line)).join('\n')
}
