export const FollowsScreen = () => null;
