import { purchaseStatusSchema } from '@meguri/domain/points';
import { createHmac, randomBytes } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const orderSchema = z.object({
  providerRef: z.uuid(),
  uid: z.string(),
  packId: z.string(),
  accountToken: z.string(),
  status: purchaseStatusSchema,
  isFinished: z.boolean(),
  /** The verifier gets no answer about this order. */
  isSilent: z.boolean(),
  placedAt: z.iso.datetime(),
});
export type Order = z.infer<typeof orderSchema>;

/** The stand-in store's orders and signing key. The dev server writes them; the verifier reads. */
export function storeFolder(dataDir: string) {
  const folder = join(dataDir, 'store');
  const keyFile = join(folder, 'signing-key');
  const orders = join(folder, 'orders');

  function read(providerRef: string): Order | null {
    const file = join(orders, providerRef);
    const isOrder =
      orderSchema.shape.providerRef.safeParse(providerRef).success && existsSync(file);
    return isOrder ? orderSchema.parse(JSON.parse(readFileSync(file, 'utf8'))) : null;
  }

  return {
    read,
    list: () => readdirSync(orders).flatMap(providerRef => read(providerRef) ?? []),

    prepare(): void {
      mkdirSync(orders, { recursive: true });
      if (!existsSync(keyFile)) {
        writeFileSync(keyFile, randomBytes(32));
      }
    },

    write(order: Order): void {
      // The verifier runs in another process, and must never meet half a file.
      const unfinished = join(folder, 'writing');
      writeFileSync(unfinished, JSON.stringify(order));
      renameSync(unfinished, join(orders, order.providerRef));
    },

    receiptFor(providerRef: string): string {
      const signature = createHmac('sha256', readFileSync(keyFile)).update(providerRef);
      return `${providerRef}.${signature.digest('hex')}`;
    },
  };
}
