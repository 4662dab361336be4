import type { TransportMode } from '@/types/models';

export interface PlacedWidget {
  mode: TransportMode;
  widgetId: string;
}

/** The storage that the widgets read, and the system's widget host. */
export interface WidgetService {
  readDocument(key: string): Promise<string | null>;
  writeDocument(key: string, json: string): Promise<void>;
  /** Reloads every widget and control. */
  reloadWidgets(): Promise<void>;
  /** The widgets whose target the app can set. None on iOS, where the system owns that setting. */
  getPlacedWidgets(): Promise<PlacedWidget[]>;
  /** Returns and clears the `app://` link that a control left for the app. */
  takeControlLink(): string | null;
}
