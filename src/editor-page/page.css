/* The colours are the app's own tokens, set as variables by main.js. These rules follow pell's and replace them. */
html,
body {
  background: var(--surface);
  overflow: hidden;
  -webkit-text-size-adjust: 100%;
}

#content {
  position: relative;
  padding: 8px max(20px, calc(50% - 340px)) 72px;
  overflow-x: hidden;
  overflow-wrap: anywhere;
  overscroll-behavior: contain;
  white-space: pre-wrap;
  font-family: Montserrat, system-ui, sans-serif;
  font-size: calc(17px * var(--scale));
  line-height: 1.7;
  color: var(--ink);
  caret-color: var(--primary);
}

#content.blank::before {
  content: var(--placeholder);
  position: absolute;
  color: var(--muted);
  pointer-events: none;
}

#content > * {
  margin: 0 0 0.85em;
}

/* Lets the browser reuse what it painted for the paragraphs that a key did not change. */
#content > p {
  isolation: isolate;
}

/* Each paragraph takes its direction from its own first letter. */
#content > :not(figure),
li {
  unicode-bidi: plaintext;
}

#content > :is(h1, h2, h3, h4, h5, h6) {
  margin: 1.1em 0 0.45em;
  font-size: var(--size, 1em);
  line-height: 1.3;
}

#content > :first-child {
  margin-top: 0;
}

h1 {
  --size: 1.65em;
}

h2 {
  --size: 1.4em;
}

h3 {
  --size: 1.18em;
}

#content blockquote {
  padding: 2px 0 2px 16px;
  border-left: 3px solid var(--accent);
}

aside {
  padding: 4px 12px;
  font-size: 1.18em;
  line-height: 1.5;
  text-align: center;
  color: var(--muted);
}

ul,
ol {
  padding-left: 1.6em;
}

#content > [data-indent] {
  margin-inline-start: 1.6em;
}

li::marker {
  color: var(--primary);
}

/* Not text-decoration: typing over a link would carry that on as underlined text. */
a {
  border-bottom: 1px solid;
  color: var(--primary);
  text-decoration: none;
}

code,
font[face='monospace'] {
  padding: 0.1em 0.25em;
  border-radius: 4px;
  font-family: ui-monospace, Menlo, monospace;
  background: var(--sunken);
}

mark {
  color: var(--onAccent);
  background: var(--accent);
}

#content > hr {
  margin: 1.4em 0;
  border-top: 1px solid var(--outline);
}

/* A gap is a line of its own, so it takes the place of the margins round it. */
#content > [data-gap] {
  margin: 0;
}

#content > figure:has(+ [data-gap]) {
  margin-bottom: 0;
}

figure {
  position: relative;
  min-height: 56px;
  padding: 12px 40px 12px 14px;
  border: 1px solid var(--line);
  border-radius: 12px;
  overflow: hidden;
  white-space: normal;
  font-size: 0.88em;
  line-height: 1.45;
  background: var(--page);
  cursor: pointer;
  user-select: none;
}

figure:has(:focus-visible) {
  box-shadow: 0 0 0 2px var(--primary);
}

figure:active {
  opacity: 0.7;
}

figure::after {
  content: '⋯' / '';
  position: absolute;
  top: 8px;
  right: 14px;
  font-weight: 700;
  color: var(--muted);
}

.card-label,
.card-hint,
figcaption {
  display: block;
}

.card-label {
  font-size: 0.74em;
  font-weight: 700;
  letter-spacing: 0.07em;
  text-transform: uppercase;
  color: var(--primary);
}

.card-hint {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
  margin-top: 4px;
  overflow: hidden;
}

figcaption {
  margin-top: 6px;
  font-size: 0.87em;
  color: var(--muted);
}

:is([data-type='codeblock'], [data-type='markdown']) .card-hint {
  font-family: ui-monospace, Menlo, monospace;
  font-size: 0.87em;
}

figure[data-type='bookmark'] {
  border-left: 3px solid var(--primary);
}

figure[data-type='paywall'] {
  border: 1px dashed var(--warning);
  background: var(--warningTint);
}

[data-type='paywall'] .card-label {
  color: var(--warning);
}

#content figure :is(img, .card-picture) {
  display: block;
  width: 100%;
  max-width: none;
  height: auto;
  min-height: 96px;
  max-height: 420px;
  object-fit: contain;
  color: var(--muted);
  background-color: var(--sunken);
  background-position: center;
  background-size: contain;
  background-repeat: no-repeat;
}

.card-picture::after {
  display: block;
  padding: 24px;
  text-align: center;
}

figure[data-type='image'] {
  padding: 0 0 10px;
}

[data-type='image'] > :is(.card-label, .card-hint, figcaption) {
  padding: 0 14px;
}

[data-type='image'] .card-hint {
  -webkit-line-clamp: 1;
  line-clamp: 1;
}

figure > :is(img, .card-picture) {
  margin-bottom: 10px;
}

figure[data-type='image']:not([data-armed])::after {
  top: auto;
  bottom: 6px;
}

#content [data-type='bookmark'] img,
#content [data-type='gallery'] img {
  float: left;
  width: 72px;
  height: 72px;
  min-height: 0;
  margin: 0 12px 0 0;
  border-radius: 8px;
  object-fit: cover;
}

figure[data-armed] {
  border-color: var(--danger);
  box-shadow: 0 0 0 2px var(--danger);
}

figure[data-armed]::after {
  content: 'Press again to remove';
  inset: auto 0 0;
  padding: 3px;
  font-size: 0.8em;
  text-align: center;
  color: var(--danger);
  background: var(--dangerTint);
}
