import type { Phone } from './Phone';

export async function searchCatalogue(phone: Phone, text: string) {
  await phone.page.getByRole('searchbox').last().fill(text);
}

/** Picks a file on the operator's Import tab. */
export async function pickPriceList(
  phone: Phone,
  name: string,
  content: string | Buffer,
) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(phone.t('catalogueImports.pick'));
  const buffer = Buffer.from(content);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer });
}
