import type { LegalDocument } from './LegalDocument';

export const TERMS_OF_USE: LegalDocument = {
  updatedOn: '2027-01-10',
  summary:
    'Dhuri is a marketplace where businesses in India buy industrial supplies from verified sellers. By signing in, you accept these terms for yourself and for the company that you represent.',
  sections: [
    {
      heading: 'Your account',
      paragraphs: [
        'You need an Indian mobile number and the GSTIN of a business that you are allowed to act for. Keep your sign-in codes to yourself.',
        'The team manager decides who belongs to the company. The company is responsible for the orders and quotes of every member.',
      ],
    },
    {
      heading: 'Who sells to you',
      paragraphs: [
        'You buy from the seller named on the product or quote. That seller answers for the goods, their description, any warranty and the tax invoice. Dhuri reviews each seller before it can sell, and can withdraw that approval.',
      ],
    },
    {
      heading: 'Prices and GST',
      paragraphs: [
        'Listed prices exclude GST and shipping. Checkout shows the full amount, and asks you to confirm again if it has changed. There is no minimum order.',
        "The seller's state and the delivery state decide whether you pay IGST, or CGST and SGST. You are responsible for a correct GSTIN and address, and for your input tax credit claim.",
      ],
    },
    {
      heading: 'Payment and credit',
      paragraphs: [
        'An online order that is not paid within 30 minutes is cancelled. A payment that arrives after that is refunded.',
        'Dhuri approves credit limits and can change them. A shipment on credit is due the agreed number of days after its invoice date, or after delivery if it has no invoice.',
      ],
    },
    {
      heading: 'Delivery and cancellation',
      paragraphs: [
        'Each seller ships its own part of an order. Delivery dates are estimates. Until the seller accepts a shipment, you can cancel it and the seller can reject it. You then get back its goods, shipping and GST amounts, as a refund or as credit.',
      ],
    },
    {
      heading: 'Purchase protection',
      paragraphs: [
        "Report damaged, wrong or missing goods within 7 days of delivery. You can report a shipment that has not arrived once its delivery date has passed. Dhuri decides the claim and can refund up to the shipment's total.",
      ],
    },
    {
      heading: 'Quotes',
      paragraphs: [
        'A quote holds until its validity date. An accepted quote is ordered whole, at the quoted prices and quantities. Attach only drawings and photos that you may share, because every verified seller in the category can see them.',
      ],
    },
    {
      heading: 'If you sell',
      paragraphs: [
        "Sell only genuine goods that you may lawfully supply. Keep shipment updates true, and upload a valid GST invoice for each shipment. Use a buyer's details and drawings only to quote and to deliver.",
      ],
    },
    {
      heading: 'Leaving and complaints',
      paragraphs: [
        'You can leave at any time with Delete my data. Amounts that your company owes remain due. Indian law governs these terms. For a complaint, write to the grievance officer below.',
      ],
    },
  ],
};
