import { i18n } from '@/shared/i18n';
import type { Option } from '@/shared/ui';

/** Spain's two zones, then the stored zone and the phone's where they differ from those. */
export function listTimeZoneOptions(storedZone: string): Option<string>[] {
  const spanishLabels: Record<string, string> = {
    'Europe/Madrid': i18n.t('companies.timeZones.mainland'),
    'Atlantic/Canary': i18n.t('companies.timeZones.canaries'),
  };
  const phoneZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const zones = new Set([...Object.keys(spanishLabels), storedZone, phoneZone]);
  return [...zones].map(zone => ({
    value: zone,
    label:
      spanishLabels[zone] ?? zone.replace(/^.*\//, '').replaceAll('_', ' '),
  }));
}
