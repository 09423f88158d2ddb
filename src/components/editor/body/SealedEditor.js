import { cloneElement } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';

// pell's editor, with two habits removed that no prop can switch off.
export default class SealedEditor extends RichEditor {
  // pell blurs the page once its last picture has loaded, by which time the writer may be typing.
  init() {}

  // pell hands any address that the page asks for to the system. Here only the page itself ever loads.
  renderWebView() {
    const [webView, androidKeyboardInput] = super.renderWebView().props.children;
    return (
      <>
        {cloneElement(webView, { onShouldStartLoadWithRequest: ({ url }) => url === 'about:blank' })}
        {androidKeyboardInput ? cloneElement(androidKeyboardInput, { importantForAccessibility: 'no' }) : null}
      </>
    );
  }
}
