import { z } from 'zod';

import { readStoredValue, writeStoredValue } from '@/database/storedValues';
import { AppError } from '@/domain/AppError';
import type { Billing, StoreProduct, StorePurchase } from '@/ports/billing';
import type { PlatformPorts } from '@/ports/platform';
import { PRODUCT_IDS, type ProductId, receiptSchema } from '@contracts/api/purchases';

import { createSignal, type Signal } from './createSignal';

/** `interrupted` takes the payment and never answers, as if the app had been killed. */
export type PurchaseOutcome = 'paid' | 'cancelled' | 'pending' | 'failed' | 'interrupted';

const ORDERS_KEY = 'fakeBilling.orders';
const SAMPLE_PRICES: Record<ProductId, string> = {
  survey_7_days: '₹99.00',
  survey_30_days: '₹299.00',
  reviewer_7_days: '₹99.00',
  ansh_1_day: '₹29.00',
  ansh_3_days: '₹59.00',
  ansh_7_days: '₹99.00',
  pro_30_days: '₹129.00',
  pro_365_days: '₹1,099.00',
};

const orderSchema = z.object({ receipt: receiptSchema, isPaid: z.boolean() });
type Order = z.infer<typeof orderSchema>;

/** A store whose canned receipts only the emulator accepts. Unfinished orders outlast a relaunch. */
export class FakeBilling implements Billing {
  outcome: PurchaseOutcome = 'paid';
  isAvailable = true;
  private readonly updates: Signal<void> = createSignal();

  constructor(private readonly ports: Pick<PlatformPorts, 'keyValueStore' | 'createUuid'>) {}

  async products(): Promise<StoreProduct[]> {
    this.requireAvailability();
    return PRODUCT_IDS.map(id => ({ id, price: SAMPLE_PRICES[id] }));
  }

  async purchase(
    productId: ProductId,
    accountToken: string,
  ): Promise<StorePurchase | { state: 'cancelled' }> {
    this.requireAvailability();
    if (this.outcome === 'cancelled') return { state: 'cancelled' };
    if (this.outcome === 'failed') throw new AppError('paymentFailed', 'outcome is "failed".');
    const token = `canned:${accountToken}:${this.ports.createUuid()}`;
    const order: Order = {
      receipt: { store: 'play', productId, token },
      isPaid: this.outcome !== 'pending',
    };
    await this.updateOrders(orders => [...orders, order]);
    if (this.outcome === 'interrupted') return new Promise(() => undefined);
    this.updates.emit();
    return this.convertOrder(order);
  }

  async restore(): Promise<StorePurchase[]> {
    this.requireAvailability();
    return (await this.readOrders()).map(order => this.convertOrder(order));
  }

  subscribe(listener: () => void): () => void {
    return this.updates.subscribe(listener);
  }

  async completePendingPayments(): Promise<void> {
    await this.updateOrders(orders => orders.map(order => ({ ...order, isPaid: true })));
    this.updates.emit();
  }

  private requireAvailability(): void {
    if (!this.isAvailable) throw new AppError('storeUnavailable', 'isAvailable is false.');
  }

  private convertOrder({ receipt, isPaid }: Order): StorePurchase {
    const { productId, token } = receipt;
    const finish = (): Promise<void> =>
      this.updateOrders(orders => orders.filter(order => order.receipt.token !== token));
    return isPaid ? { state: 'paid', productId, receipt, finish } : { state: 'pending', productId };
  }

  private async readOrders(): Promise<Order[]> {
    return (await readStoredValue(this.ports.keyValueStore, ORDERS_KEY, orderSchema.array())) ?? [];
  }

  private async updateOrders(update: (orders: Order[]) => Order[]): Promise<void> {
    await writeStoredValue(this.ports.keyValueStore, ORDERS_KEY, update(await this.readOrders()));
  }
}
