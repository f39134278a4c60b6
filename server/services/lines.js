/**
 * The lines of a stream, read no faster than they are used. Only "\n" ends one.
 * @param {import('node:stream').Readable} stream
 */
export async function* linesOf(stream) {
  let rest = '';
  for await (const chunk of stream.setEncoding('utf8')) {
    const lines = String(chunk).split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop() ?? '';
    yield* lines;
  }
}
