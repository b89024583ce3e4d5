export const DraftsScreen = () => null;
