import CardSheet from './CardSheet';
import ImageSheet from './ImageSheet';
import LinkCardSheet from './LinkCardSheet';
import LinkSheet from './LinkSheet';

// The one open sheet. Each of its actions closes it.
export default function BodySheet({ sheet, session, insertions, onMakeCover, onClose, ...imageProps }) {
  const closing = (action) => (value) => {
    onClose();
    action(value);
  };

  if (sheet.kind === 'linkCard') return <LinkCardSheet onSave={closing(insertions.addLinkCard)} onClose={onClose} />;
  if (sheet.kind === 'link') {
    return (
      <LinkSheet
        link={sheet.link}
        onSave={closing((link) => session.sendWithKeyboard('setLink', link))}
        onRemove={closing(() => session.sendWithKeyboard('removeLink'))}
        onClose={onClose}
      />
    );
  }

  const { key } = sheet;
  const node = session.doc.card(key);
  const remove = () => session.send('removeCard', { key });
  const cardProps = {
    node,
    onSave: closing((edited) => insertions.replaceCard(key, edited)),
    onRemove: closing(remove),
    onClose,
  };
  if (node?.type !== 'image') return <CardSheet {...cardProps} />;

  // `onMakeCover` may ask first, and resolves with whether it took the image.
  const makeCover = async ({ src, alt, caption }) => (await onMakeCover({ src, alt, caption })) && cardProps.onRemove();
  return <ImageSheet {...cardProps} {...imageProps} onMakeCover={makeCover} />;
}
