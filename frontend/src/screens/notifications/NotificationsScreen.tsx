export const NotificationsScreen = () => null;
