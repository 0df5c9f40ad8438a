/** Hands out a stream's bytes in pieces of any length. */
export class ByteQueue {
  private buffer: Buffer = Buffer.alloc(0);
  private offset = 0;
  private readonly chunks: AsyncIterator<Buffer>;

  constructor(
    stream: AsyncIterable<Buffer>,
    readonly name: string,
  ) {
    this.chunks = stream[Symbol.asyncIterator]();
  }

  /** The bytes if they have arrived, which spares most records an `await`. */
  takeNow(length: number): Buffer | undefined {
    if (this.offset + length > this.buffer.length) return undefined;
    return this.buffer.subarray(this.offset, (this.offset += length));
  }

  async take(length: number): Promise<Buffer> {
    const parts = [this.buffer.subarray(this.offset)];
    for (let size = parts[0]!.length; size < length;) {
      const chunk = await this.chunks.next();
      if (chunk.done) throw new Error(`${this.name} is cut short`);
      parts.push(chunk.value);
      size += chunk.value.length;
    }
    this.buffer = Buffer.concat(parts);
    this.offset = length;
    return this.buffer.subarray(0, length);
  }

  /** Reads to the end, where a zip checks what it has given. */
  async drain(): Promise<void> {
    while (!(await this.chunks.next()).done);
  }

  async close(): Promise<void> {
    await this.chunks.return?.();
  }
}
