export { default as ChecklistScreen } from './ChecklistScreen';
export { default as ImportScreen } from './ImportScreen';
