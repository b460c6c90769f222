import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { DAY_MS } from '@/lib/time-units';
import type { BillingService, Entitlement, PurchaseResult } from '@/services/billing';

/** The store's record of the purchase, which outlives the installation. */
const PURCHASE_KEY = 'fake-billing.v1.purchase';
/** The installation's copy of that record. */
const ENTITLEMENT_KEY = 'fake-billing.v1.entitlement';
const PERIOD_MS = 30 * DAY_MS;

export interface FakeBillingService extends BillingService {
  setPurchaseStatus(status: PurchaseResult['status']): void;
  setIsOnSale(isOnSale: boolean): void;
  /** Simulates a reinstall: `entitlement` finds nothing until `restore` runs. */
  clearEntitlement(): Promise<void>;
}

async function loadEntitlement(key: string): Promise<Entitlement | null> {
  const stored: Entitlement | null = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
  return stored && stored.expiresAt > Date.now() ? stored : null;
}

function saveEntitlement(key: string, entitlement: Entitlement | null): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(entitlement));
}

/** Issues receipts in the format that server/dev/receipt_verifier.py accepts. */
export function createFakeBillingService(): FakeBillingService {
  let purchaseStatus: PurchaseResult['status'] = 'purchased';
  let isOnSale = true;

  return {
    getOffer: async () => (isOnSale ? { price: '$2.99', period: 'month' } : null),
    async purchase() {
      if (purchaseStatus !== 'purchased') return { status: purchaseStatus };
      const expiresAt = Date.now() + PERIOD_MS;
      const receipt = `fake/${randomUUID()}/${new Date(expiresAt).toISOString()}`;
      const entitlement = { receipt, expiresAt };
      await saveEntitlement(PURCHASE_KEY, entitlement);
      await saveEntitlement(ENTITLEMENT_KEY, entitlement);
      return { status: 'purchased', entitlement };
    },
    async restore() {
      const entitlement = await loadEntitlement(PURCHASE_KEY);
      await saveEntitlement(ENTITLEMENT_KEY, entitlement);
      return entitlement;
    },
    entitlement: () => loadEntitlement(ENTITLEMENT_KEY),
    setPurchaseStatus(status) {
      purchaseStatus = status;
    },
    setIsOnSale(value) {
      isOnSale = value;
    },
    clearEntitlement: () => saveEntitlement(ENTITLEMENT_KEY, null),
  };
}
