const NEWLINE = 0x0a;
const CARRIAGE_RETURN = 0x0d;

/** Room for a full line of four-byte characters with its colour codes. */
const MAX_LINE_BYTES = 16 * 1024;

/** Keeps the start of an overlong line, or its last frame if it redraws itself. */
function shorten(line: Buffer): Buffer {
  if (line.length <= MAX_LINE_BYTES) return line;
  const start = line.lastIndexOf(CARRIAGE_RETURN, -2) + 1;
  return line.subarray(start, start + MAX_LINE_BYTES);
}

export function countLines(bytes: Buffer): number {
  let count = 0;
  for (let at = bytes.indexOf(NEWLINE); at !== -1; at = bytes.indexOf(NEWLINE, at + 1)) count++;
  return count;
}

/** Cuts a stream of bytes into lines, in bounded memory, decoding only the lines that are kept. */
export class LineSplitter {
  #unfinished = Buffer.alloc(0);

  get unfinishedBytes(): number {
    return this.#unfinished.length;
  }

  /** The lines that these bytes complete, without the first `skip` of them. */
  push(bytes: Buffer, skip = 0): string[] {
    const lines: string[] = [];
    let start = 0;
    for (let end = bytes.indexOf(NEWLINE); end !== -1; end = bytes.indexOf(NEWLINE, start)) {
      if (skip-- <= 0) lines.push(this.#lineUpTo(bytes, start, end).toString());
      start = end + 1;
    }
    // A copy, because the caller reads into the same buffer again.
    this.#unfinished = Buffer.from(this.#lineUpTo(bytes, start, bytes.length));
    return lines;
  }

  /** Gives up waiting for the last line's end, as for a prompt or a dying program's last words. */
  flush(): string[] {
    return this.unfinishedBytes > 0 ? this.push(Buffer.of(NEWLINE)) : [];
  }

  #lineUpTo(bytes: Buffer, start: number, end: number): Buffer {
    const piece = bytes.subarray(start, end);
    return shorten(start === 0 ? Buffer.concat([this.#unfinished, piece]) : piece);
  }
}
