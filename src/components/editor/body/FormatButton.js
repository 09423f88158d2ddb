import { AppText, IconButton } from '../../common';

// `selected` is undefined for a button that does something once, and so has no on or off to announce.
export default function FormatButton({ glyph, glyphStyle, ...props }) {
  const tone = props.selected ? 'on-accent' : 'on-bar';
  return (
    <IconButton tone={tone} corners="rounded-xl" {...props}>
      {glyph ? (
        <AppText aria-hidden variant="subheading" tone={tone} allowFontScaling={false} style={glyphStyle}>
          {glyph}
        </AppText>
      ) : null}
    </IconButton>
  );
}
