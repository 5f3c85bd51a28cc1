export { default as PurchasesScreen } from './PurchasesScreen';
export { default as Paywall } from './Paywall';
