export const BlockedUsersScreen = () => null;
