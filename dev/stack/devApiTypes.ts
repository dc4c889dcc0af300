import type { PushOptions } from '@rangebell/core';

export type RecordedPush = PushOptions & {
  token: string;
  title: string;
  body: string;
  sentAt: number;
};

/** The DemoPool fields that hold a swap's target tick. */
export const PRICE_TARGETS = [
  'belowRangeTick',
  'inRangeTick',
  'aboveRangeTick',
] as const;
export type PriceTarget = (typeof PRICE_TARGETS)[number];

export type DemoData = {
  wallets: readonly { address: string; label: string; description: string }[];
  pools: readonly { id: string; label: string }[];
};
