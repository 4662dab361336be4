export interface WidgetService {
  writeSnapshot(json: string): Promise<void>;
}
