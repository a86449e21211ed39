export interface JsonPosition {
  /** The top-level key. */
  key: string;
  /** 0 when the key's value is not an array. */
  elementIndex: number;
}

/** The unparsed value of a top-level key, or one element of it when the value is an array. */
interface JsonFragment extends JsonPosition {
  json: string;
}

export interface JsonSplitter {
  /** Yields the fragments that `text` completes. Throws a `SyntaxError` for invalid text between them. */
  split(text: string): Generator<JsonFragment>;
  /** Returns the fragment that has not ended yet. Its `key` is empty between top-level values. */
  getPendingFragment(): JsonFragment;
  hasEnded(): boolean;
}

const SEPARATORS_BY_STATE = {
  beforeObject: "{",
  key: ":",
  value: "[,}",
  element: ",]",
  afterArray: ",}",
  afterObject: "",
};

/**
 * Cuts the text of one JSON object into fragments for `JSON.parse`. A streaming parser would visit
 * every character in JavaScript, which is slow on Hermes; here `indexOf` skips each string.
 */
export function createJsonSplitter(): JsonSplitter {
  let state: keyof typeof SEPARATORS_BY_STATE = "beforeObject";
  let pendingText = "";
  let key = "";
  let elementIndex = 0;

  /** `json` is the text before `separator`. */
  function* advanceState(json: string, separator: string): Generator<JsonFragment> {
    if (state === "key") {
      key = String(JSON.parse(json));
      elementIndex = 0;
      state = "value";
    } else if (state === "element") {
      const isEmptyArray = elementIndex === 0 && separator === "]" && json.trim() === "";
      if (!isEmptyArray) yield { key, elementIndex, json };
      elementIndex += 1;
      if (separator === "]") {
        key = "";
        state = "afterArray";
      }
    } else if (separator === "[") {
      assertBlank(json);
      state = "element";
    } else {
      if (state === "value") yield { key, elementIndex, json };
      else assertBlank(json);
      key = "";
      state = separator === "}" ? "afterObject" : "key";
    }
  }

  function* split(text: string): Generator<JsonFragment> {
    const buffer = pendingText + text;
    let startIndex = 0;
    let separatorIndex = findSeparator(buffer, startIndex, SEPARATORS_BY_STATE[state]);
    while (separatorIndex !== -1) {
      yield* advanceState(buffer.slice(startIndex, separatorIndex), buffer.charAt(separatorIndex));
      startIndex = separatorIndex + 1;
      separatorIndex = findSeparator(buffer, startIndex, SEPARATORS_BY_STATE[state]);
    }
    pendingText = buffer.slice(startIndex);
    if (state === "beforeObject" || state === "afterObject") assertBlank(pendingText);
  }

  return {
    split,
    getPendingFragment: () => ({ key, elementIndex, json: pendingText }),
    hasEnded: () => state === "afterObject",
  };
}

function assertBlank(text: string): void {
  if (text.trim() !== "") throw new SyntaxError(`Unexpected text: ${text.slice(0, 20)}`);
}

/** Returns the index of the first of `separators` outside strings and nested values, or -1. */
function findSeparator(text: string, startIndex: number, separators: string): number {
  const punctuationPattern = /["{}[\],:]/g;
  punctuationPattern.lastIndex = startIndex;
  let depth = 0;
  while (punctuationPattern.test(text)) {
    const index = punctuationPattern.lastIndex - 1;
    const character = text.charAt(index);
    if (depth === 0 && separators.includes(character)) return index;
    if (character === "{" || character === "[") depth += 1;
    if (character === "}" || character === "]") depth -= 1;
    if (character === '"') {
      const closingIndex = findClosingQuote(text, index);
      if (closingIndex === -1) return -1;
      punctuationPattern.lastIndex = closingIndex + 1;
    }
  }
  return -1;
}

function findClosingQuote(text: string, openingIndex: number): number {
  let index = text.indexOf('"', openingIndex + 1);
  while (index !== -1 && isEscaped(text, index)) index = text.indexOf('"', index + 1);
  return index;
}

function isEscaped(text: string, index: number): boolean {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === "\\") backslashCount += 1;
  return backslashCount % 2 === 1;
}
