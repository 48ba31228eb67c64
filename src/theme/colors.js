/** Colours that are the same in both themes. */
const constantColors = {
  accent: '#FFCC00',
  onAccent: '#111214',
  // Content on `strong` surfaces and on photos.
  onStrong: '#FFFFFF',
  onStrongMuted: '#B9BEC7',
  strongControl: '#2E2E33',
  photoScrim: 'rgba(10, 10, 11, 0.72)',
  backdrop: '#000000',
  // Scanners need dark modules on a light ground.
  qrBackground: '#FFFFFF',
  qrForeground: '#000000',
  userPosition: '#2B7CF0',
  userPositionHalo: 'rgba(43, 124, 240, 0.2)',
  transparent: 'transparent',
};

export const lightColors = {
  ...constantColors,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F4F5F7',
  strong: '#111214',
  strongBorder: '#111214',
  border: '#E3E5EA',
  text: '#111214',
  textMuted: '#5A606A',
  accentText: '#6B5300',
  accentSoft: '#FFF5CC',
  success: '#0A7440',
  successSoft: '#E2F6EA',
  warning: '#914A00',
  warningSoft: '#FFEFD9',
  danger: '#BE2819',
  dangerSoft: '#FDEBE9',
  info: '#1A5BBA',
  infoSoft: '#E6EFFD',
  plan: '#6339C0',
  planSoft: '#EFE9FD',
};

export const darkColors = {
  ...constantColors,
  background: '#0A0A0B',
  surface: '#161618',
  surfaceMuted: '#212125',
  strong: '#161618',
  strongBorder: '#2E2E33',
  border: '#2E2E33',
  text: '#FFFFFF',
  textMuted: '#A5ABB5',
  accentText: '#FFD633',
  accentSoft: '#302800',
  success: '#52DD90',
  successSoft: '#0F2A1B',
  warning: '#FFB35C',
  warningSoft: '#33220C',
  danger: '#FF8A7E',
  dangerSoft: '#381512',
  info: '#86B6FF',
  infoSoft: '#12233F',
  plan: '#BDA4FF',
  planSoft: '#251A42',
};

/** The foreground and background colour names of each status tone. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  accent: { foreground: 'onAccent', background: 'accent' },
  accentSoft: { foreground: 'accentText', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  info: { foreground: 'info', background: 'infoSoft' },
  plan: { foreground: 'plan', background: 'planSoft' },
  photo: { foreground: 'onStrong', background: 'photoScrim' },
};
