import { create } from 'zustand';
import { createLocalPurchases } from '../data/purchases';

/** `approval` is `{ product, answer(yes) }` while a purchase waits for the user. */
export const usePurchases = create(() => ({ products: [], entitlements: [], problem: null, approval: null }));

const approve = (product) =>
  new Promise((resolve) => usePurchases.setState({ approval: { product, answer: resolve } })).finally(() =>
    usePurchases.setState({ approval: null }),
  );

const purchases = createLocalPurchases({ approve });

function keep(entitlements) {
  usePurchases.setState({ entitlements, problem: null });
  return entitlements;
}

/** Never rejects: a failure leaves what was known, and is kept in `problem`. */
export async function loadPurchases() {
  try {
    usePurchases.setState({ products: await purchases.getProducts() });
    keep(await purchases.getEntitlements());
  } catch (error) {
    usePurchases.setState({ problem: error.message });
  }
}

export const buyProduct = (productId) => purchases.buy(productId).then(keep);
export const restorePurchases = () => purchases.restore().then(keep);
export const switchOffPurchases = () => purchases.switchOff().then(keep);
