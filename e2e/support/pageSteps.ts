/** Earlier screens of the stack stay in the page, so each step acts on the last match. */
export function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

export function goBack(page) {
  return pressButton(page, /^Back$/);
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}

export function scrollToText(page, text) {
  return page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
