import type { TFunction } from 'i18next';

import { NEAREST_TARGET, type WidgetTarget } from '@/stores/widgetStore';
import type { TransportMode } from '@/types/models';
import type { CatalogItem } from '@/widgets/snapshotTypes';

/** "Pole 688" or "Station 16". Tram stops have no number. */
export function formatItemNumber(
  t: TFunction,
  mode: TransportMode,
  { number }: CatalogItem,
): string | undefined {
  return mode === 'tram' ? undefined : t(`widgets.picker.number.${mode}`, { number });
}

/** @param items Undefined until the list has loaded, when no target counts as unavailable. */
export function formatTarget(
  t: TFunction,
  mode: TransportMode,
  { target, name }: WidgetTarget,
  items: readonly CatalogItem[] | undefined,
): string {
  if (target === NEAREST_TARGET) return t(`location.nearest.${mode}`);
  if (!items) return name;
  const item = items.find(({ id }) => id === target);
  if (!item) return t('widgets.settings.unavailableTarget', { name });
  return [item.name, formatItemNumber(t, mode, item)].filter(Boolean).join(' · ');
}
