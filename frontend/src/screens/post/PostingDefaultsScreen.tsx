export const PostingDefaultsScreen = () => null;
