/** The theme colors and icon of each kind of status message. */
export const TONES = {
  info: { fill: 'surfaceSelected', content: 'textPrimary', icon: 'information-outline' },
  success: { fill: 'successSurface', content: 'success', icon: 'check-circle-outline' },
  warning: { fill: 'warningSurface', content: 'warning', icon: 'alert-outline' },
  danger: { fill: 'dangerSurface', content: 'danger', icon: 'alert-circle-outline' },
};
