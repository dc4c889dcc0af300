import { DAY_MS, type TokenAmounts } from '@rangebell/core';
import { meanBy, sumBy } from 'es-toolkit';

type Sample = TokenAmounts & { isInRange: boolean };

/** Books a position's token movements, and derives its figures without fee growth or checkpoints. */
export class Ledger {
  readonly deposits: TokenAmounts[] = [];
  readonly withdrawals: TokenAmounts[] = [];
  readonly fees: TokenAmounts[] = [];
  /** The position's principal at regular intervals. */
  readonly samples: Sample[] = [];

  /** Call after booking a final withdrawal of everything. */
  getFigures(durationMs: number, getUsd: (amounts: TokenAmounts) => number) {
    const feesUsd = sumBy(this.fees, getUsd);
    const years = durationMs / (365 * DAY_MS);
    return {
      feeApr: feesUsd / meanBy(this.samples, getUsd) / years,
      timeInRangeRatio: meanBy(this.samples, ({ isInRange }) =>
        Number(isInRange),
      ),
      versusHoldingUsd:
        sumBy(this.withdrawals, getUsd) +
        feesUsd -
        sumBy(this.deposits, getUsd),
    };
  }
}
