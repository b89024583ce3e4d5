export const MyJobsScreen = () => null;
