import { Text } from 'react-native';
import { classColors, colorsFor } from '../../styles';

const VARIANTS = {
  display: { font: 'font-body-bold', size: 'text-3xl', level: 1 },
  title: { font: 'font-body-bold', size: 'text-2xl', level: 1 },
  heading: { font: 'font-body-bold', size: 'text-xl', level: 2 },
  subheading: { font: 'font-body-bold', size: 'text-lg' },
  body: { font: 'font-body', size: 'text-base' },
  strong: { font: 'font-body-semibold', size: 'text-base' },
  label: { font: 'font-body-semibold', size: 'text-sm' },
  caption: { font: 'font-body-medium', size: 'text-sm', tone: 'muted' },
  overline: { font: 'font-body-bold uppercase tracking-wider', size: 'text-xs', tone: 'muted' },
};

// Of two classes for one property the stylesheet's order picks the winner, so the variant's gives way to the caller's.
const OWN_COLOR = new RegExp(`\\btext-(${Object.keys(classColors(colorsFor('light'))).join('|')})\\b`);
const OWN_SIZE = /\btext-(xs|sm|base|lg|\d?xl|\[\d)/;
const OWN_FONT = /\bfont-(body|mono)/;

export default function AppText({ variant = 'body', tone, className = '', ...props }) {
  const { font, size, level, tone: usualTone = 'ink' } = VARIANTS[variant];
  const classes = [
    !OWN_FONT.test(className) && font,
    !OWN_SIZE.test(className) && size,
    !OWN_COLOR.test(className) && `text-${tone ?? usualTone}`,
    className,
  ];
  const heading = level && { role: 'heading', 'aria-level': level };
  return <Text {...heading} className={classes.filter(Boolean).join(' ')} {...props} />;
}
