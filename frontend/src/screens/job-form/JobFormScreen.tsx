export const JobFormScreen = () => null;
