export { useCatalogue } from './catalogue';
export { FoodSearch } from './food-search';
export { MealEditor } from './meal-editor';
