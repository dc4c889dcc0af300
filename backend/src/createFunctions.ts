import type { GetContext } from './context';
import { defineLogSearchTerm } from './handlers/logSearchTerm';
import { defineRefreshPools } from './jobs/refreshPools';
import { defineRefreshNetworkPools } from './tasks/refreshNetworkPools';

/** Every Cloud Function, under its deployed name. */
export function createFunctions(getContext: GetContext) {
  return {
    refreshPools: defineRefreshPools(getContext),
    refreshNetworkPools: defineRefreshNetworkPools(getContext),
    logSearchTerm: defineLogSearchTerm(getContext),
  };
}
