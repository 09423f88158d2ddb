import { readRevisions } from '../../commands/revisions';
import useAccount from '../../hooks/useAccount';
import useRead from '../../hooks/useRead';
import { dateAndTime } from '../../utils/dates';
import { Button, ListRow, Section } from '../common';
import ProRow from './ProRow';

const REASONS = {
  initial_revision: 'First version',
  published: 'Published',
  unpublished: 'Unpublished',
};

function rowsFor({ data, error, reload }, onPreview) {
  if (error) {
    const retry = <Button compact kind="outlined" label="Try again" onPress={reload} />;
    return <ListRow title="Not available" subtitle={error.message} below={retry} />;
  }
  if (!data) return <ListRow title="Asking the site…" />;
  if (!data.length) return <ListRow title="None yet" subtitle="The site keeps versions of what is sent to it." />;
  return data.map(({ id, when, reason, author, fields }) => {
    const title = `${REASONS[reason] ?? 'Saved'}${author ? ` by ${author}` : ''}`;
    return (
      <ListRow key={id} title={title} subtitle={dateAndTime(when)} onPress={() => onPreview({ title, when, fields })} />
    );
  });
}

/** `onPreview` gets `{ title, when, fields }`: what to call the revision, its time in milliseconds, and its content. */
export default function SiteRevisions({ localId, onPreview }) {
  const { isPro } = useAccount();
  const revisions = useRead(readRevisions, isPro ? { localId } : null);
  return (
    <Section title="On the site">
      {isPro ? (
        rowsFor(revisions, onPreview)
      ) : (
        <ProRow feature="Reading the site's revisions" title="The site's revisions" />
      )}
    </Section>
  );
}
