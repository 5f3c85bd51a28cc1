export { default as RecipeScreen } from './RecipeScreen';
