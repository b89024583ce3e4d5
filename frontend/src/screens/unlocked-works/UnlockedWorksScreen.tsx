export const UnlockedWorksScreen = () => null;
