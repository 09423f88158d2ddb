import { useState } from 'react';
import { assetSrc, bookmarkNode, fillBookmark, imageNode, isBareBookmark, safeUrl } from '../../../content';
import useFeedback from '../../../hooks/useFeedback';
import usePageEvent from './usePageEvent';

const keyIn = (cardHtml) => /data-card="([^"]*)"/.exec(cardHtml)[1];

const pastedAddress = (text) => (/^https?:\/\/\S{1,2000}$/i.test(text.trim()) ? safeUrl(text) : null);

// Everything that enters the page from outside it: photos, link cards and pastes.
export default function useInsertions(session, { siteUrl, pickImages, loadPreview, fetchLink }) {
  const { toast } = useFeedback();
  const [addingImages, setAddingImages] = useState(false);
  const { send } = session;
  const refuse = ({ message }) => toast({ message, tone: 'danger' });

  async function fillIn(node, bareHtml) {
    if (!isBareBookmark(node)) return;
    // A dead link stays a card that shows its address.
    const metadata = await fetchLink?.(node.url).catch(() => null);
    if (!metadata) return;
    send('fillCard', {
      key: keyIn(bareHtml),
      bareHtml,
      html: session.doc.htmlOf([fillBookmark(node, metadata, siteUrl)]),
    });
  }

  function addLinkCard(url) {
    const node = bookmarkNode(url);
    const html = session.doc.htmlOf([node]);
    session.sendWithKeyboard('insert', html);
    fillIn(node, html);
  }

  function replaceCard(key, node) {
    const html = session.doc.htmlOf([node]);
    send('replaceCard', { key, html });
    fillIn(node, html);
  }

  async function addImages() {
    setAddingImages(true);
    try {
      const photos = await pickImages();
      const nodes = photos.map(({ id, width, height }) => imageNode({ src: assetSrc(id), width, height }));
      if (nodes.length > 0) send('insert', session.doc.htmlOf(nodes));
    } catch (error) {
      refuse(error);
    }
    setAddingImages(false);
  }

  usePageEvent(session, 'paste', ({ html, text, hasFiles, onEmptyLine, overText }) => {
    const url = pastedAddress(text);
    if (url && onEmptyLine) return addLinkCard(url);
    if (url && overText) return send('setLink', { url });
    if (hasFiles && !html && !text)
      return toast({ message: 'Use Add image to put a photo in the post.', tone: 'info' });
    try {
      send('insert', (html && session.doc.importHtml(html)) || session.doc.importText(text));
    } catch (error) {
      refuse(error);
    }
  });

  usePageEvent(session, 'needPreview', async (id) => {
    send('showPreview', { id, uri: await loadPreview(id).catch(() => null) });
  });

  return { addImages, addingImages, addLinkCard, replaceCard };
}
