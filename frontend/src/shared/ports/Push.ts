export interface Push {
  requestPermission: () => Promise<boolean>;
}
