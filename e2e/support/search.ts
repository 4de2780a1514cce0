/** Runs a search from Home or the Catalogue tab. */
export async function searchFor(page, query) {
  await page.getByRole('button', { name: /Search by name|Change search/ }).click();
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('searchbox').press('Enter');
}

/** Resolves to the first product that the API finds for `query`. */
export async function findProduct(account, query) {
  return (await account.get(`/products?q=${encodeURIComponent(query)}`)).items[0];
}
