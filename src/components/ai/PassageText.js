import { runsOf } from '../../ai';
import { AppText } from '../common';

const LOOKS = {
  a: 'text-primary underline',
  b: 'font-body-bold',
  i: 'italic',
  s: 'line-through',
  u: 'underline',
  code: 'font-mono',
};

export default function PassageText({ passage, ...props }) {
  return (
    <AppText selectable {...props}>
      {runsOf(passage).map(({ text, spans }, index) => (
        <AppText key={index} className={spans.map(({ tag }) => LOOKS[tag] ?? '').join(' ')}>
          {text}
        </AppText>
      ))}
    </AppText>
  );
}
