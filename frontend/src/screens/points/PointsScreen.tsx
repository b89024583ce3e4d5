export const PointsScreen = () => null;
