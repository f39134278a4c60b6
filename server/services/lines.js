import { StringDecoder } from 'node:string_decoder';

/**
 * The lines of a stream, read no faster than they are used. Only "\n" ends one.
 * @param {import('node:stream').Readable} stream
 */
export async function* linesOf(stream) {
  const decoder = new StringDecoder();
  let rest = '';
  for await (const chunk of stream) {
    const lines = decoder.write(chunk).split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop() ?? '';
    yield* lines;
  }
}
