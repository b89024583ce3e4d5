export const PostScreen = () => null;
