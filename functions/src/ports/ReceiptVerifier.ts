export interface ReceiptVerifier {
  verify: () => Promise<void>;
}
