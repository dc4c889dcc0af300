import type { Hex } from '@rangebell/core';

/** Appends big-endian values to a buffer of fixed capacity. */
export class ByteWriter {
  size = 0;
  private readonly buffer: Buffer;

  constructor(capacity: number) {
    this.buffer = Buffer.alloc(capacity);
  }

  /** byteCount is at most 6. */
  appendUint(value: number, byteCount: number): void {
    this.size = this.buffer.writeUIntBE(value, this.size, byteCount);
  }

  appendHex(hex: Hex): void {
    this.size += this.buffer.write(hex.slice(2), this.size, 'hex');
  }

  incrementUint16(offset: number): void {
    this.buffer.writeUInt16BE(this.buffer.readUInt16BE(offset) + 1, offset);
  }

  toHex(): Hex {
    return `0x${this.buffer.toString('hex', 0, this.size)}`;
  }
}
