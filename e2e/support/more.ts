import type { Phone } from './Phone';

/** Opens a link of the contractor's More tab. */
export async function openMoreLink(
  phone: Phone,
  link: 'company' | 'estimates' | 'settings' | 'training',
) {
  await phone.openTab(phone.t('common.tabs.more'));
  await phone.tapText(phone.t(`more.${link}.title`));
}
