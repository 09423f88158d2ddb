export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(11, 17, 22, 0.08)' },
  floating: { boxShadow: '0 4px 14px rgba(11, 17, 22, 0.24)' },
};
