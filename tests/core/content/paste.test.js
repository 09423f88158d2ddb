import { EMPTY_BODY, MAX_PASTE_LENGTH, blocksOf, openDocument, summarize } from '../../../src/content';
import { EVERY_CARD, body, link, paragraph } from './samples';

const fromHtml = (html) => openDocument(EMPTY_BODY).importHtml(html);
const fromText = (text) => openDocument(EMPTY_BODY).importText(text);

function pastedBlocks(html) {
  const doc = openDocument(EMPTY_BODY);
  return blocksOf(doc.toLexical(doc.importHtml(html)));
}

describe('HTML', () => {
  test('a web page keeps its structure and links, and loses its styles and scripts', () => {
    const html = `<html><head><title>Tab</title><style>p { color: red }</style></head><body>
      <h2 style="color: red; text-align: center"><strong>Low   tide</strong></h2>
      <p class="lead" onclick="steal()">Walk <em>out </em>
        to <a href="https://example.com/pier" target="_blank" style="text-decoration: underline">the pier</a>.</p>
      <script>steal()</script><p hidden>Unseen</p><p>&nbsp;</p>
      <ol start="4"> <li><p>Boots</p><ul><li>Dry ones</li></ul></li> </ol>
      <blockquote> <p>One</p> <p>Two</p> </blockquote><hr></body></html>`;
    expect(fromHtml(html)).toBe(
      '<h2>Low tide</h2><p>Walk <i>out </i>to <a href="https://example.com/pier">the pier</a>.</p>' +
        '<ol start="4"><li>Boots<ul><li>Dry ones</li></ul></li></ol><blockquote>One<br>Two</blockquote><hr>',
    );
  });

  test('Google Docs', () => {
    const span = (words, style = '') =>
      `<span style="font-weight:400;font-style:normal;text-decoration:none;vertical-align:baseline;white-space:pre;white-space:pre-wrap;${style}">${words}</span>`;
    const html =
      `<meta charset="utf-8"><b style="font-weight:normal;" id="docs-internal-guid-1"><p dir="ltr">${span('Plain ')}` +
      `${span('bold', 'font-weight:700')}${span('2', 'vertical-align:super')}${span('gone', 'text-decoration:line-through')}</p><br>` +
      `<ul><li aria-level="1"><p role="presentation">${span('One')}</p></li><ul><li aria-level="2"><p>${span('Two', 'font-style:italic')}` +
      '</p></li></ul></ul></b><br class="Apple-interchange-newline">';
    expect(fromHtml(html)).toBe(
      '<p>Plain <b>bold</b><sup>2</sup><s>gone</s></p><ul><li>One<ul><li><i>Two</i></li></ul></li></ul>',
    );
  });

  test('Word', () => {
    const item = (list, marker, words) =>
      `<p class=MsoListParagraph style='text-indent:-.25in;\r\nmso-list:${list} lfo1'><![if !supportLists]><span><span style='mso-list:Ignore'>` +
      `${marker}<span style='font:7.0pt "Times New Roman"'>&nbsp;&nbsp; </span></span></span><![endif]>${words}<o:p></o:p></p>\r\n`;
    const html =
      '<!--[if gte mso 9]><xml><w:WordDocument>Normal</w:WordDocument></xml><![endif]--><!--StartFragment-->' +
      '<p class=MsoNormal>A wrapped\r\nline<o:p></o:p></p><p class=MsoNormal><o:p>&nbsp;</o:p></p>' +
      item('l0 level1', '3.', 'Three') +
      item('l0 level2', 'o', 'Inner') +
      item('l0 level1', '4.', 'Four') +
      item('l1 level1', '·', 'Dot');
    expect(fromHtml(html)).toBe(
      '<p>A wrapped line</p><ol start="3"><li>Three<ul><li>Inner</li></ul></li><li>Four</li></ol><ul><li>Dot</li></ul>',
    );
  });

  test('Apple Notes', () => {
    const html =
      '<style>p.p1 {margin: 0px}</style><p class="p1"><b>Packing</b><span class="Apple-converted-space">&nbsp;</span></p>\n' +
      '<p class="p2"><br></p>\n<ul class="ul1">\n<li class="li1"><span class="s1"></span>Boots</li>\n</ul>';
    expect(fromHtml(html)).toBe('<p><b>Packing</b></p><ul><li>Boots</li></ul>');
  });

  test.each([
    ['one paragraph joins the line', '<div><p>Just <b>this</b></p></div>', 'Just <b>this</b>'],
    ['words copied in the editor keep their spaces', '<span style="white-space: pre-wrap">big </span>', 'big '],
    [
      'a table is a line a row',
      '<table><tr><th>Tide<th>Time<tr><td><p>Low</p><td><p>06:10</p></table>',
      '<p>Tide | Time</p><p>Low | 06:10</p>',
    ],
    ['items with no list make one', '<li>a</li><li>b</li>', '<ul><li>a</li><li>b</li></ul>'],
    ['unsafe and relative links leave their text', '<a href="javascript:x()">a</a><a href="next.html">b</a>', 'ab'],
    ['an emoji drawn as a picture is text', 'Hi <img src="https://example.com/1f600.png" alt="😀">', 'Hi 😀'],
    [
      'local pictures and trackers are dropped',
      '<img src="data:image/png;base64,AA"><img src="file:///a.png"><img src="https://example.com/t" width="1">',
      '',
    ],
  ])('%s', (_, html, expected) => expect(fromHtml(html)).toBe(expected));

  test('preformatted text becomes a code card', () => {
    expect(
      pastedBlocks('<pre><code class="language-js">if (a &lt; b) {\r\n  <b>go</b>();<br>}\n</code></pre>'),
    ).toEqual([{ type: 'codeblock', version: 1, code: 'if (a < b) {\n  go();\n}', language: 'js', caption: '' }]);
  });

  test('HTML cut off inside a tag keeps its text', () => {
    expect(pastedBlocks('<pre>go()<span class="')).toMatchObject([{ code: 'go()' }]);
  });

  test('a large embedded picture does not stop the text around it', () => {
    expect(fromHtml(`Text<img src="data:image/png;base64,${'A'.repeat(MAX_PASTE_LENGTH)}">`)).toBe('Text');
  });

  test('a picture on the web becomes an image card with its caption', () => {
    const html =
      '<figure><img src="https://example.com/a.jpg" alt="Pier" width="40" height="30"><figcaption>By <i>Ann</i></figcaption></figure>';
    expect(pastedBlocks(html)).toMatchObject([
      { type: 'image', src: 'https://example.com/a.jpg', alt: 'Pier', width: 40, height: 30, caption: 'By <i>Ann</i>' },
    ]);
  });

  test("the editor's own HTML brings its cards and link attributes", () => {
    const doc = openDocument(EVERY_CARD);
    expect(blocksOf(doc.toLexical(doc.importHtml(doc.html)))).toEqual(blocksOf(EVERY_CARD));
  });

  test('a relative link stays relative when copying has made it absolute', () => {
    const lexical = body(paragraph(link('/about/', ['About'])));
    const doc = openDocument(lexical);
    expect(doc.toLexical(doc.importHtml(doc.html.replace('/about/', 'http://localhost/about/')))).toBe(lexical);
  });

  test("a card copied from another post is never mistaken for one of this post's", () => {
    const [here, there] = ['Here', 'There'].map((markdown) => openDocument(body({ type: 'markdown', markdown })));
    expect(here.importHtml(there.html)).toBe('There');
  });

  test.each(['<div>', '<b>', '<ul><li>', '<blockquote>', '<table><tr><td>'])(
    '20,000 levels of %s keep their text',
    (open) => {
      const doc = openDocument(EMPTY_BODY);
      expect(summarize(doc.toLexical(doc.importHtml(`${open.repeat(20_000)}deep`))).plaintext).toBe('deep');
    },
  );
});

describe('text', () => {
  test.each(['a b\nc', '\ufeffa b\r\n\r\nc\r\n', 'a\u00a0b\rc', '\n\na b \n \t\nc', 'a b\u2029c', 'a b\u0085c'])(
    '%j is two paragraphs',
    (text) => expect(fromText(text)).toBe('<p>a b</p><p>c</p>'),
  );

  test.each([
    [' <b> & more ', ' &lt;b&gt; &amp; more '],
    ['a line\n', 'a line'],
    ['\x1b[32mpassed\x1b[0m', 'passed'],
    ['a\u2028b', 'a<br>b'],
    ['(see https://example.com/a_(b)).', '(see <a href="https://example.com/a_(b)">https://example.com/a_(b)</a>).'],
  ])('%j joins the line', (text, html) => expect(fromText(text)).toBe(html));
});

test.each([fromHtml, fromText])('a paste is taken up to the limit, and refused past it', (paste) => {
  expect(paste('a'.repeat(MAX_PASTE_LENGTH))).toHaveLength(MAX_PASTE_LENGTH);
  expect(() => paste('a'.repeat(MAX_PASTE_LENGTH + 1))).toThrow(/over 2 million characters/);
});
