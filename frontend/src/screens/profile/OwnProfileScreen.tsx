export const OwnProfileScreen = () => null;
