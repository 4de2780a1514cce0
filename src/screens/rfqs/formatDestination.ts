/** New Delhi 110001, or only the pin code when its city is unknown. */
export function formatDestination({ city, pincode }: { city: string | null; pincode: string }): string {
  return city ? `${city} ${pincode}` : pincode;
}
