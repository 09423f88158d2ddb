import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking } from 'react-native';
import BodyEditor from '../../src/components/editor/body/BodyEditor';
import {
  blocksOf,
  bodyFrom,
  EMPTY_BODY,
  imageNode,
  MAX_PASTE_LENGTH,
  paragraphsFrom,
  summarize,
} from '../../src/content';
import { renderWithKit } from '../support/app/renderWithKit';
import { editorPage, killPage, pasteInBody, tapCard, typeInBody } from '../support/app/webview';

jest.mock('react-native-webview', () => require('../support/app/webview'));

async function openEditor(props) {
  const ref = createRef();
  await renderWithKit(
    <BodyEditor
      ref={ref}
      lexical={EMPTY_BODY}
      siteUrl="https://blog.example"
      loadPreview={async () => null}
      {...props}
    />,
  );
  return ref.current;
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const textOf = (lexical) => summarize(lexical).plaintext;

test('a body that was only looked at comes back as the same string', async () => {
  const lexical = ` ${bodyFrom(paragraphsFrom('Low tide'))}`;
  const onEdit = jest.fn();
  const editor = await openEditor({ lexical, onEdit });
  expect(await editor.getLexical()).toBe(lexical);
  expect(onEdit).not.toHaveBeenCalled();
});

test('getLexical reads text that the page has not reported yet', async () => {
  const editor = await openEditor();
  await typeInBody('Low');
  editorPage().html = '<p>Low tide</p>';
  expect(textOf(editor.latestLexical())).toBe('Low');
  expect(textOf(await editor.getLexical())).toBe('Low tide');
});

test('a page that the system kills comes back with the latest text, and a save under way still gets it', async () => {
  const editor = await openEditor();
  await typeInBody('Written before the crash');
  const killed = editorPage();
  killed.frozen = true;
  const saving = editor.getLexical();
  await killPage();

  expect(textOf(await saving)).toBe('Written before the crash');
  expect(editorPage()).not.toBe(killed);
  expect(editorPage().html).toBe('<p>Written before the crash</p>');
});

test('the page can load nothing else and open no address', async () => {
  await openEditor();
  const { onShouldStartLoadWithRequest: mayLoad } = editorPage().props;
  expect(mayLoad({ url: 'about:blank' })).toBe(true);
  for (const url of ['https://example.com/', 'tel:5550100', 'blogeditor://new']) expect(mayLoad({ url })).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('a post cannot end the script that carries it', async () => {
  const text = "</script><script>alert(1)</script> $& $' <!--";
  await openEditor({ lexical: bodyFrom(paragraphsFrom(text)) });
  expect(editorPage().props.source.html.match(/<script/g)).toHaveLength(3);
  expect(editorPage().html).toContain('$&amp; $');
});

test('picked photos go in together, in order', async () => {
  const photos = ['one', 'two'].map((id) => ({ id, width: 800, height: 600 }));
  const editor = await openEditor({ pickImages: async () => photos });
  await press('Add image');
  await waitFor(() =>
    expect(blocksOf(editor.latestLexical()).map(({ src }) => src)).toEqual(['asset:one', 'asset:two']),
  );
});

test('Make cover hands over the image as edited and takes it out of the body', async () => {
  const onMakeCover = jest.fn(async () => true);
  const lexical = bodyFrom([...paragraphsFrom('Text'), imageNode({ src: 'asset:one', caption: 'Low tide' })]);
  const editor = await openEditor({ lexical, onMakeCover });
  await tapCard('image');
  await fireEvent.changeText(screen.getByLabelText('Alt text'), 'A pier');
  await press('Make cover');

  expect(onMakeCover).toHaveBeenCalledWith({ src: 'asset:one', alt: 'A pier', caption: 'Low tide' });
  expect(blocksOf(await editor.getLexical()).map(({ type }) => type)).toEqual(['paragraph']);
});

test('closing a sheet with typed text asks first', async () => {
  const editor = await openEditor({ lexical: bodyFrom([{ type: 'markdown', version: 1, markdown: '# Old' }]) });
  await tapCard('markdown');
  await fireEvent.changeText(screen.getByDisplayValue('# Old'), '# New');
  await act(async () => void press('Close'));
  await press('Keep editing');
  await press('Done');
  expect(blocksOf(await editor.getLexical())).toEqual([{ type: 'markdown', version: 1, markdown: '# New' }]);
});

test('a dead link stays a card that shows its address', async () => {
  const editor = await openEditor({ fetchLink: () => Promise.reject(new Error('Offline')) });
  await pasteInBody({ text: ' https://example.com/tides\n' });
  expect(blocksOf(await editor.getLexical())).toMatchObject([{ type: 'bookmark', url: 'https://example.com/tides' }]);
});

test('a paste past the limit is refused and changes nothing', async () => {
  const editor = await openEditor();
  await pasteInBody({ text: 'x'.repeat(MAX_PASTE_LENGTH + 1) });
  expect(screen.getByText(/too much to paste/)).toBeOnTheScreen();
  expect(await editor.getLexical()).toBe(EMPTY_BODY);
});

test('a read-only body has no formatting row', async () => {
  await openEditor({ readOnly: true });
  expect(editorPage().settings.readOnly).toBe(true);
  expect(screen.queryByRole('button', { name: 'Bold' })).toBeNull();
});
