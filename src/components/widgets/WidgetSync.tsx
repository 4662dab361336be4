import { useControlLink } from '@/hooks/useControlLink';
import { useWidgetPublishing } from '@/hooks/useWidgetPublishing';

/** A component of its own, so that its subscriptions do not render the navigator. */
export function WidgetSync(): null {
  useWidgetPublishing();
  useControlLink();
  return null;
}
