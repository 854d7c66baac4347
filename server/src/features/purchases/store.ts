import type { ProductId } from '@mba/domain/pass';
import { Refusal } from '../../core/refusal';

export interface Claim {
  productId: ProductId;
  transactionId: string;
}

/** A store's own record of a paid purchase. */
export interface Sale {
  productId: string | undefined;
  /** The user id that the app gave the store when buying. */
  buyerId: string | undefined;
}

export interface Store {
  /** Throws a `Refusal` for the store's "no". Any other error means that it could not be asked. */
  lookUp(claim: Claim): Promise<Sale>;
  /** Tells the store that the pass was delivered. Harmless to repeat. */
  settle?(claim: Claim): Promise<void>;
}

export const unknownSale = () => new Refusal('invalid', 'The store has no record of this purchase.');
export const cancelledSale = () => new Refusal('invalid', 'This purchase was cancelled or refunded.');
