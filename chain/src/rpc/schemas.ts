import { SECOND_MS, type Block, type Hex } from '@rangebell/core';
import { isHex } from 'viem';
import { z } from 'zod';

export const hexSchema = z
  .string()
  .toLowerCase()
  .pipe(z.custom<Hex>(value => isHex(value)));

export const quantitySchema = hexSchema.transform(Number).pipe(z.int());

export const blockSchema = z
  .object({ number: quantitySchema, timestamp: quantitySchema })
  .transform(({ number, timestamp }): Block => ({
    number,
    time: timestamp * SECOND_MS,
  }));

export const logSchema = z.object({
  address: hexSchema,
  topics: z.array(hexSchema),
  data: hexSchema,
  blockNumber: quantitySchema,
});
export type Log = z.output<typeof logSchema>;
