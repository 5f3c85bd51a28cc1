import { loadPurchases, usePurchases } from '../stores/purchases';
import useOnForeground from './useOnForeground';

/** Whether shoot planning, RAW preview and virtual bracketing are unlocked. */
export default function useEntitled() {
  useOnForeground(loadPurchases);
  return usePurchases((state) => state.entitlements.some(({ active }) => active));
}
