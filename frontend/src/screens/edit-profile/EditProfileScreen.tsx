export const EditProfileScreen = () => null;
