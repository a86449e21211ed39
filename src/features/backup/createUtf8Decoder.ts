// Each byte is an argument of `String.fromCharCode`, and engines limit the argument count.
const SLICE_BYTE_COUNT = 4_096;
const ASCII_PATTERN = /^[\0-\x7f]*$/;
const INCOMPLETE_SEQUENCE_PATTERN =
  /(?:[\xc2-\xdf]|[\xe0-\xef][\x80-\xbf]?|[\xf0-\xf4][\x80-\xbf]{0,2})$/;
const MAX_INCOMPLETE_BYTE_COUNT = 3;

/**
 * Returns a streaming decoder that keeps U+FEFF and throws a `URIError` for invalid UTF-8. It uses
 * only the engine's native functions: Expo's `TextDecoder` visits every byte in JavaScript, and
 * takes over 3 times as long without a JIT.
 */
export function createUtf8Decoder(): (chunk: Uint8Array) => string {
  let incompleteSequence = "";

  return (chunk) => {
    const byteString = incompleteSequence + toByteString(chunk);
    if (ASCII_PATTERN.test(byteString)) return byteString;

    const lastBytes = byteString.slice(-MAX_INCOMPLETE_BYTE_COUNT);
    incompleteSequence = INCOMPLETE_SEQUENCE_PATTERN.exec(lastBytes)?.[0] ?? "";
    const completeByteCount = byteString.length - incompleteSequence.length;
    return decodeURIComponent(escape(byteString.slice(0, completeByteCount)));
  };
}

/** Returns one character for each byte. */
function toByteString(bytes: Uint8Array): string {
  const slices: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
    const slice = bytes.subarray(offset, offset + SLICE_BYTE_COUNT);
    slices.push(Reflect.apply(String.fromCharCode, null, slice));
  }
  return slices.join("");
}
