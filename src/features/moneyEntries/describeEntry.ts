import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wrench from 'lucide-react-native/icons/wrench';
import { i18n } from '@/shared/i18n';
import type { IconComponent, Tone } from '@/shared/ui';
import type { EntryCategory, MoneyEntry } from './domain/entries';

export const CATEGORY_ICONS: Record<
  EntryCategory,
  { icon: IconComponent; tone: Tone }
> = {
  materials: { icon: Package, tone: 'warning' },
  labour: { icon: HardHat, tone: 'info' },
  subcontract: { icon: Wrench, tone: 'info' },
  other: { icon: ReceiptText, tone: 'neutral' },
  client_payment: { icon: ArrowDownLeft, tone: 'success' },
};

export function getCategoryLabel(category: EntryCategory): string {
  return i18n.t(`moneyEntries.categories.${category}`);
}

export function getEntryTitle({ note, category }: MoneyEntry): string {
  return note || getCategoryLabel(category);
}
