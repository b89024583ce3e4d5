export interface Billing {
  listPacks: () => Promise<unknown[]>;
}
