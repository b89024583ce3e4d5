export const JobScreen = () => null;
