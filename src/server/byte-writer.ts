const escape = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Turns JSON into bytes as it comes. Kept as strings until joined, pages of records would pile up in the heap. */
export class ByteWriter {
  length = 0;
  private buffer = Buffer.alloc(0);

  write(json: string): void {
    // Browsers decode pure ASCII faster, and nearly every page would otherwise hold a dash or an accent.
    const ascii = json.replace(/[\x80-\uffff]/g, escape);
    const needed = this.length + ascii.length;
    if (needed > this.buffer.length) {
      // Room that is never written to takes no memory, so it can grow in few, large steps.
      const larger = Buffer.allocUnsafe(needed * 8);
      this.bytes().copy(larger);
      this.buffer = larger;
    }
    this.length += this.buffer.write(ascii, this.length, 'latin1');
  }

  bytes(): Buffer {
    return this.buffer.subarray(0, this.length);
  }
}
