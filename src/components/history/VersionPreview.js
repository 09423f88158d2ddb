import { useMemo } from 'react';

import { summarize } from '../../content';
import { dateAndTime } from '../../utils/dates';
import { AppText, Button, Sheet } from '../common';

export default function VersionPreview({ title, when, fields, isBusy, onRestore, onClose }) {
  const { plaintext } = useMemo(() => summarize(fields.lexical), [fields.lexical]);
  return (
    <Sheet visible title={title} onClose={onClose}>
      <AppText tone="muted">{dateAndTime(when)}</AppText>
      <Button label="Restore" loading={isBusy} onPress={onRestore} />
      <AppText variant="caption">Restoring sends nothing, and the present text stays in History.</AppText>
      {fields.title ? (
        <AppText variant="subheading" selectable>
          {fields.title}
        </AppText>
      ) : null}
      <AppText selectable tone={plaintext ? 'ink' : 'muted'}>
        {plaintext ? plaintext.replace(/\n/g, '\n\n') : 'This version has no words.'}
      </AppText>
    </Sheet>
  );
}
