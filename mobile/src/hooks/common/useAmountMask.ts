import { usePreference } from '../../store/preferences';

const MASK = '••••';

/** Returns a function that conceals a formatted amount while "Hide amounts" is on. */
export function useAmountMask(): (amount: string) => string {
  const [hideAmounts] = usePreference('hideAmounts');
  return amount => (hideAmounts ? MASK : amount);
}
