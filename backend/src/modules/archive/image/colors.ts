export const COLORS = {
  background: '#FFFFFF',
  control: '#F1F3F4',
  border: '#DCEBF0',
  foreground: '#1B2A30',
  foregroundMuted: '#566F79',
  accentTint: '#EEF8FB',
  accentText: '#17738D',
};
