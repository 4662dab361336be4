/** The panel is outside the app's theme provider and is always dark. */
export const PANEL_COLORS = {
  background: '#19212B',
  backdrop: '#00000066',
  option: '#2C3744',
  selectedOption: '#0769A8',
  text: '#FFFFFF',
  note: '#9BA8B6',
};
