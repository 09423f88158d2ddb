export const fonts = {
  regular: 'Montserrat-Regular',
  medium: 'Montserrat-Medium',
  semibold: 'Montserrat-SemiBold',
  bold: 'Montserrat-Bold',
};

export const ICON_FONT = 'Icons';

export const fontSizes = { xs: 11, sm: 13, base: 15, lg: 17, xl: 20, '2xl': 24, '3xl': 30 };

export const lineHeights = { xs: 16, sm: 19, base: 22, lg: 24, xl: 27, '2xl': 31, '3xl': 38 };

// Bars never scroll away, so their text follows the system's size only this far.
export const BAR_TEXT_LIMIT = 1.3;
