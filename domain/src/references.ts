/** The references that people read and quote, built from a record's sequence number. */
export function formatOrderReference(orderNumber: number): string {
  return `DH-${orderNumber}`;
}

export function formatRfqReference(rfqNumber: number): string {
  return `RQ-${rfqNumber}`;
}

export function formatTicketReference(ticketNumber: number): string {
  return `SR-${ticketNumber}`;
}

export function formatClaimReference(claimNumber: number): string {
  return `CL-${claimNumber}`;
}
