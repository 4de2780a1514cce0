/** Units of sale for products and RFQ items. */
export const UNITS = ['piece', 'box', 'pack', 'set', 'pair', 'roll', 'can', 'unit', 'kg', 'litre', 'metre'] as const;

export type Unit = (typeof UNITS)[number];
