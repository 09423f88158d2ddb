import { bodyFrom, paragraphsFrom, summarize } from '../../src/content';

export const body = (text) => bodyFrom(paragraphsFrom(text));

export const textOf = ({ lexical }) => summarize(lexical).plaintext;
