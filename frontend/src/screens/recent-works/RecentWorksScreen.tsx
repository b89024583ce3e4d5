export const RecentWorksScreen = () => null;
