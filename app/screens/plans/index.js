export { default as PlanEditorScreen } from './PlanEditorScreen';
export { default as PlanScreen } from './PlanScreen';
export { default as PlansScreen } from './PlansScreen';
