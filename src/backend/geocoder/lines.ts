/** A line is cut here, so that a file with no line ends cannot fill memory. */
export const MAX_LINE_LENGTH = 1024 * 1024;

/** Yields the lines as they arrive, in batches, blank ones included. */
export async function* readLines(
  input: AsyncIterable<Buffer>,
): AsyncIterable<string[]> {
  const decoder = new TextDecoder();
  let open = '';
  let afterReturn = false;
  for await (const chunk of input) {
    let text = decoder.decode(chunk, {stream: true});
    if (!text) continue;
    // A chunk can end between the two halves of a CRLF.
    const skip = afterReturn && text.startsWith('\n');
    afterReturn = text.endsWith('\r');
    if (skip) text = text.slice(1);
    const lines = text.split(/\r\n?|\n/);
    lines[0] = open + lines[0]!.slice(0, MAX_LINE_LENGTH - open.length);
    open = lines.pop()!;
    if (lines.length > 0) yield lines;
  }
  open += decoder.decode();
  if (open) yield [open];
}
