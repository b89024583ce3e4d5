export const FiltersScreen = () => null;
