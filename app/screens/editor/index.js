export { default as RecipeEditorScreen } from './RecipeEditorScreen';
