export interface MapViewProps {
  label: string;
}
