/** `image` is a content hash from `products.images`. The app resolves these paths against the API URL. */
export function getImageUrl(image: string): string {
  return `/product-images/${image}/full`;
}

export function getThumbnailUrl(image: string): string;
export function getThumbnailUrl(image: string | null | undefined): string | null;
export function getThumbnailUrl(image: string | null | undefined): string | null {
  return image ? `/product-images/${image}/thumbnail` : null;
}
