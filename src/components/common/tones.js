// How chips, notices, banners and toasts show a state.
export const TONES = {
  neutral: { fill: 'bg-sunken', text: 'muted', icon: 'information-circle' },
  primary: { fill: 'bg-primary-tint', text: 'primary', icon: 'information-circle' },
  accent: { fill: 'bg-accent', text: 'on-accent', icon: 'sparkles' },
  info: { fill: 'bg-info-tint', text: 'info', icon: 'information-circle' },
  success: { fill: 'bg-success-tint', text: 'success', icon: 'checkmark-circle' },
  warning: { fill: 'bg-warning-tint', text: 'warning', icon: 'warning' },
  danger: { fill: 'bg-danger-tint', text: 'danger', icon: 'alert-circle' },
};
