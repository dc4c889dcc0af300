import { z } from 'zod';
import { addressSchema } from '../documents';
import type { Address, NetworkId } from '../networks';

export const REFRESH_INTERVAL_MS = 15_000;

const emptyRequestSchema = z.strictObject({}).nullish();

export const callableRequestSchemas = {
  refreshPosition: emptyRequestSchema,
  retryWalletScan: z.strictObject({ walletId: addressSchema }),
  resolveEnsNames: z.strictObject({
    names: z.array(z.string().max(255)).min(1).max(50),
  }),
  logSearchTerm: z.strictObject({ term: z.string().max(200) }),
  sendTestAlert: emptyRequestSchema,
  createWidgetToken: z.strictObject({
    deviceId: z.string().regex(/^[\w-]{1,64}$/),
  }),
  deleteMyData: emptyRequestSchema,
};

export type CallableName = keyof typeof callableRequestSchemas;
export type CallableRequest<Name extends CallableName> = z.output<
  (typeof callableRequestSchemas)[Name]
>;

export type CallableResponses = {
  refreshPosition: { failedNetworks: NetworkId[] };
  retryWalletScan: null;
  /** One entry per requested name. Null when the name has no on-chain address. */
  resolveEnsNames: { addresses: (Address | null)[] };
  logSearchTerm: null;
  sendTestAlert: { acceptedDeviceCount: number };
  createWidgetToken: { token: string };
  deleteMyData: null;
};

/** The details of a 'resource-exhausted' error from any callable. */
export const rateLimitDetailsSchema = z.object({ retryAfterMs: z.number() });
