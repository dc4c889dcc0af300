import type { GetContext } from './context';

/** Every Cloud Function, under its deployed name. */
export function createFunctions(_getContext: GetContext) {
  return {};
}
