import type { Schema } from '../src/services/api/types';

const DUE = { orderId: 'order-1', reference: 'DH-10001', sellerName: 'Yamunika Tooling', isOverdue: false };

/** A response of `GET /credit`, with two dues on the same date. */
export const CREDIT: Schema<'Credit'> = {
  account: {
    limitPaise: 20_000_000,
    usedPaise: 5_740_000,
    availablePaise: 14_260_000,
    overduePaise: 0,
    creditDays: 30,
  },
  dues: [
    { ...DUE, subOrderId: 'sub-order-1', outstandingPaise: 1_000_000, dueDate: '2099-01-22' },
    { ...DUE, subOrderId: 'sub-order-2', outstandingPaise: 820_000, dueDate: '2099-01-22' },
    {
      ...DUE,
      subOrderId: 'sub-order-3',
      outstandingPaise: 3_920_000,
      dueDate: null,
      orderId: 'order-2',
      reference: 'DH-10002',
    },
  ],
};
