const NOT_ASCII = /[\x80-\uffff]/;
const HEX_DIGITS = '0123456789abcdef';
const COMMA = 0x2c;
const BACKSLASH = 0x5c;
const LETTER_U = 0x75;
const ESCAPE_LENGTH = 6;

/** Turns JSON into bytes as it comes. Kept as strings until joined, pages of records would pile up in the heap. */
export class ByteWriter {
  length = 0;
  private buffer = Buffer.alloc(0);

  /** Browsers decode pure ASCII faster, and nearly every page would otherwise hold a dash or an accent. */
  write(json: string): void {
    const isAscii = !NOT_ASCII.test(json);
    this.makeRoom(json.length * (isAscii ? 1 : ESCAPE_LENGTH));
    if (isAscii) this.length += this.buffer.write(json, this.length, 'latin1');
    else this.writeEscaped(json);
  }

  /** Joined to a record instead, it would have the record copied once more, and read more slowly. */
  writeComma(): void {
    this.makeRoom(1);
    this.buffer[this.length++] = COMMA;
  }

  private makeRoom(bytes: number): void {
    const needed = this.length + bytes;
    if (needed <= this.buffer.length) return;
    // Room that is never written to takes no memory, so it can grow in few, large steps.
    const larger = Buffer.allocUnsafe(Math.max(needed, this.buffer.length * 8));
    this.bytes().copy(larger);
    this.buffer = larger;
  }

  /** Byte by byte, because replacing takes seconds and most of the heap for a large order in Chinese. */
  private writeEscaped(json: string): void {
    const { buffer } = this;
    let at = this.length;
    for (let index = 0; index < json.length; index++) {
      const unit = json.charCodeAt(index);
      if (unit < 0x80) buffer[at++] = unit;
      else {
        buffer[at++] = BACKSLASH;
        buffer[at++] = LETTER_U;
        for (let shift = 12; shift >= 0; shift -= 4) buffer[at++] = HEX_DIGITS.charCodeAt((unit >> shift) & 15);
      }
    }
    this.length = at;
  }

  bytes(): Buffer {
    return this.buffer.subarray(0, this.length);
  }
}
