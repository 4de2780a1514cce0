import type { RfqInput } from '../../src/modules/rfqs/schemas';
import type { DemoSellerSlug } from './demo-companies';

export interface DemoQuote {
  seller: DemoSellerSlug;
  /** In the order of the RFQ's items. */
  unitRupees: number[];
  leadDays: number;
  validDays: number;
}

export interface DemoRfq extends Pick<RfqInput, 'title' | 'categoryId' | 'pincode'> {
  buyer: 'buyer' | 'nearLimitBuyer';
  ageDays: number;
  /** Counted from today. Negative for an RFQ that has expired. */
  neededInDays: number;
  items: (RfqInput['items'][number] & { hsn: string })[];
  drawingNames?: string[];
  quotes?: DemoQuote[];
  /** `accept` takes the first quote. */
  decision?: 'accept' | 'withdraw';
}

/** Oldest first. */
export const DEMO_RFQS: DemoRfq[] = [
  {
    buyer: 'buyer',
    title: 'Flap discs for weld dressing',
    categoryId: 'abrasives-adhesives',
    pincode: '110001',
    ageDays: 30,
    neededInDays: -16,
    items: [{ desc: 'Flap disc 100 mm', spec: 'Zirconia, 60 grit', qty: 500, unit: 'piece', hsn: '68051010' }],
    quotes: [{ seller: 'yamunika-tooling', unitRupees: [42], leadDays: 3, validDays: 7 }],
  },
  {
    buyer: 'buyer',
    title: 'Tool trolleys for assembly line',
    categoryId: 'facility-furniture',
    pincode: '110001',
    ageDays: 12,
    neededInDays: 10,
    items: [{ desc: 'Tool trolley, 5 drawers', spec: 'Lockable, 150 kg load', qty: 6, unit: 'unit', hsn: '94032090' }],
    decision: 'withdraw',
  },
  {
    buyer: 'nearLimitBuyer',
    title: 'Angle grinders for site work',
    categoryId: 'power-hand-tools',
    pincode: '110064',
    ageDays: 8,
    neededInDays: 6,
    items: [{ desc: 'Angle grinder 100 mm', spec: '850 W', qty: 12, unit: 'piece', hsn: '84672900' }],
    quotes: [
      { seller: 'satlujia-forge', unitRupees: [2140], leadDays: 2, validDays: 5 },
      { seller: 'yamunika-tooling', unitRupees: [2290], leadDays: 0, validDays: 10 },
    ],
    decision: 'accept',
  },
  {
    buyer: 'nearLimitBuyer',
    title: 'ER32 collet set',
    categoryId: 'cutting-tools',
    pincode: '411026',
    ageDays: 6,
    neededInDays: 23,
    items: [{ desc: 'ER32, 2 to 20 mm', spec: 'Run-out within 0.015 mm', qty: 4, unit: 'set', hsn: '84661010' }],
  },
  {
    buyer: 'nearLimitBuyer',
    title: 'Cutting discs for fabrication',
    categoryId: 'abrasives-adhesives',
    pincode: '141003',
    ageDays: 5,
    neededInDays: 20,
    items: [
      { desc: 'Cutting disc 100 × 1 mm', spec: 'For stainless steel', qty: 2000, unit: 'piece', hsn: '68042210' },
    ],
  },
  {
    buyer: 'buyer',
    title: 'Carbide drills for flange batch',
    categoryId: 'cutting-tools',
    pincode: '110001',
    ageDays: 4,
    neededInDays: 12,
    items: [{ desc: 'Carbide drill 8.5 mm', spec: '5×D, through coolant', qty: 20, unit: 'piece', hsn: '82075000' }],
    quotes: [
      { seller: 'yamunika-tooling', unitRupees: [1860], leadDays: 2, validDays: 15 },
      { seller: 'sahyagiri-industrial', unitRupees: [1925], leadDays: 4, validDays: 10 },
    ],
    decision: 'accept',
  },
  {
    buyer: 'nearLimitBuyer',
    title: 'Monthly insert requirement',
    categoryId: 'cutting-tools',
    pincode: '122052',
    ageDays: 3,
    neededInDays: 1,
    items: [{ desc: 'TNMG 160408, P25 grade', spec: 'CVD coated, 10 a box', qty: 40, unit: 'box', hsn: '82090010' }],
  },
  {
    buyer: 'buyer',
    title: 'Reamers and taps for pump job',
    categoryId: 'cutting-tools',
    pincode: '110001',
    ageDays: 1,
    neededInDays: 15,
    items: [
      { desc: 'HSS reamer 12 mm H7', spec: 'Straight shank', qty: 50, unit: 'piece', hsn: '82076010' },
      { desc: 'Spiral tap M12 × 1.75', spec: 'HSS-E, 6H', qty: 100, unit: 'piece', hsn: '82074090' },
    ],
    drawingNames: ['Reamer 12 H7', 'Tap M12'],
    quotes: [
      { seller: 'sahyagiri-industrial', unitRupees: [585, 398], leadDays: 12, validDays: 8 },
      { seller: 'ajikrupa-machine-tools', unitRupees: [640, 385], leadDays: 5, validDays: 6 },
      { seller: 'yamunika-tooling', unitRupees: [620, 410], leadDays: 7, validDays: 11 },
    ],
  },
  {
    buyer: 'buyer',
    title: 'Form cutters for die repair',
    categoryId: 'cutting-tools',
    pincode: '110001',
    ageDays: 0,
    neededInDays: 18,
    items: [
      { desc: 'Ball nose end mill 8 mm', spec: 'Carbide, for 55 HRC', qty: 30, unit: 'piece', hsn: '82077010' },
      { desc: 'Corner rounding cutter R3', spec: 'As per drawing', qty: 10, unit: 'piece', hsn: '82077010' },
    ],
    drawingNames: ['Corner rounding cutter R3'],
  },
];
