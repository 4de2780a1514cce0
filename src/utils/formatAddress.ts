export function formatAddress({ line1, city, pincode }: { line1: string; city: string; pincode: string }): string {
  return `${line1}, ${city} ${pincode}`;
}
