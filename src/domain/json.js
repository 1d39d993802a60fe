// A string, which may contain braces, or one brace.
const TOKEN_PATTERN = /"(?:[^"\\]|\\.)*"|[{}]/g;

/** Returns undefined if `text` is not valid JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the outermost objects that are intact in `text`, which may be truncated JSON. */
export function extractJsonObjects(text) {
  const objects = [];
  const openIndexes = [];
  for (const { 0: token, index } of text.matchAll(TOKEN_PATTERN)) {
    if (token === '{') {
      openIndexes.push(index);
    } else if (token === '}' && openIndexes.length === 1) {
      objects.push(parseJson(text.slice(openIndexes.pop(), index + 1)));
    } else if (token === '}') {
      openIndexes.pop();
    }
  }
  return objects.filter(Boolean);
}
