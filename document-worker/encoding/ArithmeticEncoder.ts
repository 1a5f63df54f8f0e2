// Table E.1 of ITU-T T.88, by column. LPS and MPS are the less and the more probable symbol.
const LPS_PROBABILITIES = [
  0x5601, 0x3401, 0x1801, 0x0ac1, 0x0521, 0x0221, 0x5601, 0x5401, 0x4801, 0x3801, 0x3001, 0x2401,
  0x1c01, 0x1601, 0x5601, 0x5401, 0x5101, 0x4801, 0x3801, 0x3401, 0x3001, 0x2801, 0x2401, 0x2201,
  0x1c01, 0x1801, 0x1601, 0x1401, 0x1201, 0x1101, 0x0ac1, 0x09c1, 0x08a1, 0x0521, 0x0441, 0x02a1,
  0x0221, 0x0141, 0x0111, 0x0085, 0x0049, 0x0025, 0x0015, 0x0009, 0x0005, 0x0001, 0x5601,
];
const STATES_AFTER_MPS = [
  1, 2, 3, 4, 5, 38, 7, 8, 9, 10, 11, 12, 13, 29, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 26,
  27, 28, 29, 30, 31, 32, 33, 34, 35, 36, 37, 38, 39, 40, 41, 42, 43, 44, 45, 45, 46,
];
const STATES_AFTER_LPS = [
  1, 6, 9, 12, 29, 33, 6, 14, 14, 14, 17, 18, 20, 21, 14, 14, 15, 16, 17, 18, 19, 19, 20, 21, 22,
  23, 24, 25, 26, 27, 28, 29, 30, 31, 32, 33, 34, 35, 36, 37, 38, 39, 40, 41, 42, 43, 46,
];
const STATES_THAT_SWITCH_MPS = [0, 6, 14];

const MIN_INTERVAL = 0x8000;
const CARRY_BIT = 0x8000000;

/** The MQ coder of ITU-T T.88 Annex E. `interval`, `code` and `shiftCount` are its A, C and CT. */
export class ArithmeticEncoder {
  private interval = MIN_INTERVAL;
  private code = 0;
  private shiftCount = 12;
  /** The first element is the standard's byte before the stream, which `finish` drops. */
  private readonly bytes = [0];
  private readonly states: Uint8Array;
  private readonly probableBits: Uint8Array;

  constructor(contextCount: number) {
    this.states = new Uint8Array(contextCount);
    this.probableBits = new Uint8Array(contextCount);
  }

  encodeBit(context: number, bit: number): void {
    const state = this.states[context] ?? 0;
    const probability = LPS_PROBABILITIES[state] ?? 0;
    const isProbable = bit === this.probableBits[context];
    this.interval -= probability;
    if (isProbable && this.interval >= MIN_INTERVAL) {
      this.code += probability;
      return;
    }
    // The conditional exchange gives the larger sub-interval to the more probable symbol.
    if (isProbable === this.interval >= probability) this.code += probability;
    else this.interval = probability;

    if (!isProbable && STATES_THAT_SWITCH_MPS.includes(state)) this.probableBits[context] = bit;
    this.states[context] = (isProbable ? STATES_AFTER_MPS : STATES_AFTER_LPS)[state] ?? 0;
    this.renormalise();
  }

  /** Flushes the register and returns the stream with its end marker. */
  finish(): number[] {
    const upperBound = this.code + this.interval;
    this.code |= 0xffff;
    if (this.code >= upperBound) this.code -= MIN_INTERVAL;
    for (let byteIndex = 0; byteIndex < 2; byteIndex++) {
      this.code <<= this.shiftCount;
      this.writeByte();
    }
    if (this.getLastByte() !== 0xff) this.bytes.push(0xff);
    this.bytes.push(0xac);
    return this.bytes.slice(1);
  }

  private getLastByte(): number {
    return this.bytes[this.bytes.length - 1] ?? 0;
  }

  private renormalise(): void {
    do {
      this.interval <<= 1;
      this.code <<= 1;
      if (--this.shiftCount === 0) this.writeByte();
    } while (this.interval < MIN_INTERVAL);
  }

  private writeByte(): void {
    if (this.getLastByte() !== 0xff && this.code >= CARRY_BIT) {
      this.bytes[this.bytes.length - 1] = this.getLastByte() + 1;
      this.code -= CARRY_BIT;
    }
    // A byte after 0xFF holds seven bits, so that a carry never propagates past it.
    this.shiftCount = this.getLastByte() === 0xff ? 7 : 8;
    const remainingBitCount = 27 - this.shiftCount;
    this.bytes.push(this.code >>> remainingBitCount);
    this.code &= (1 << remainingBitCount) - 1;
  }
}
