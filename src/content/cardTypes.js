const text = (path) => ({ path, syntax: 'text' });
const html = (path) => ({ path, syntax: 'html' });

const CAPTION = { ...html('caption'), label: 'Caption' };

/**
 * Ghost's cards. `words` are the fields that a reader sees, in order; those with a label can be edited as text.
 * `names` say which card this is when it has no words, and `extras` are editable but not read as part of the post.
 */
export const CARD_TYPES = new Map(
  Object.entries({
    image: { label: 'Image', extras: [{ ...text('alt'), label: 'Alt text' }], words: [CAPTION] },
    gallery: { label: 'Gallery', words: [CAPTION] },
    bookmark: { label: 'Link', words: [text('metadata.title'), text('metadata.description'), CAPTION] },
    markdown: {
      label: 'Markdown',
      words: [{ path: 'markdown', syntax: 'markdown', label: 'Markdown', multiline: true, monospace: true }],
    },
    codeblock: {
      label: 'Code',
      words: [{ ...text('code'), label: 'Code', multiline: true, monospace: true }, CAPTION],
    },
    html: { label: 'HTML', words: [html('html')] },
    callout: { label: 'Callout', words: [{ ...html('calloutText'), label: 'Text', multiline: true }] },
    toggle: { label: 'Toggle', words: [html('heading'), html('content')] },
    button: { label: 'Button', words: [text('buttonText')], names: ['buttonUrl'] },
    embed: { label: 'Embed', words: [html('html'), CAPTION], names: ['metadata.title', 'url'] },
    video: { label: 'Video', words: [CAPTION], names: ['fileName'] },
    audio: { label: 'Audio', words: [text('title')] },
    file: { label: 'File', words: [text('fileTitle'), text('fileCaption')], names: ['fileName'] },
    product: { label: 'Product', words: [html('productTitle'), html('productDescription')] },
    header: { label: 'Header', words: [html('header'), html('subheader')] },
    signup: { label: 'Signup form', words: [html('header'), html('subheader'), html('disclaimer')] },
    'call-to-action': { label: 'Call to action', words: [html('textValue')], names: ['buttonText'] },
    email: { label: 'Email only', words: [html('html')] },
    'email-cta': { label: 'Email call to action', words: [html('html')], names: ['buttonText'] },
    paywall: { label: 'Paywall', words: [], about: 'Only members can read past this point' },
    horizontalrule: { label: 'Divider', words: [] },
  }),
);
