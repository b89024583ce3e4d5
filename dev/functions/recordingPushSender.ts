export const createRecordingPushSender: (dataDir: string) => null = () => null;
