export { default as PurchasesScreen } from './PurchasesScreen';
