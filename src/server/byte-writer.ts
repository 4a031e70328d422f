/** Turns text into bytes as it comes. Kept as strings until joined, pages of records would pile up in the heap. */
export class ByteWriter {
  length = 0;
  private buffer = Buffer.alloc(0);

  write(text: string): void {
    const mostNeeded = this.length + text.length * 3;
    if (mostNeeded > this.buffer.length) {
      // Room that is never written to takes no memory, so it can grow in few, large steps.
      const larger = Buffer.allocUnsafe(mostNeeded * 8);
      this.bytes().copy(larger);
      this.buffer = larger;
    }
    this.length += this.buffer.write(text, this.length);
  }

  bytes(): Buffer {
    return this.buffer.subarray(0, this.length);
  }
}
