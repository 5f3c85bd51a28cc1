export { default as CompareScreen } from './CompareScreen';
export { default as RecipeScreen } from './RecipeScreen';
export { default as VersionsScreen } from './VersionsScreen';
export { default as RecipePage } from './RecipePage';
export { default as RecentlyDeletedScreen } from './RecentlyDeletedScreen';
