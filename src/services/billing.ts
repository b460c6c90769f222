export interface Offer {
  /** Formatted by the store, in the buyer's currency. */
  price: string;
  period: 'month' | 'year';
}

/** An unexpired subscription. It grants nothing until the server has verified `receipt`. */
export interface Entitlement {
  receipt: string;
  expiresAt: number;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'declined' | 'cancelled' };

/** Every method rejects when the store is unreachable. */
export interface BillingService {
  /** Resolves with null while Premium is not on sale. */
  getOffer(): Promise<Offer | null>;
  purchase(): Promise<PurchaseResult>;
  /** Asks the store for earlier purchases. It may prompt, so call it only on the user's request. */
  restore(): Promise<Entitlement | null>;
  /** Reads the subscription that this installation already holds, without a prompt. */
  entitlement(): Promise<Entitlement | null>;
}
