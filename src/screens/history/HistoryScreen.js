import { useState } from 'react';

import { readHistory, readVersion, restoreContent } from '../../commands/history';
import { ErrorState, Header, ListRow, Screen, Section, Skeleton } from '../../components/common';
import withOwnPost from '../../components/editor/withOwnPost';
import VersionPreview from '../../components/history/VersionPreview';
import SiteRevisions from '../../components/pro/SiteRevisions';
import useAction from '../../hooks/useAction';
import useFeedback from '../../hooks/useFeedback';
import useRead from '../../hooks/useRead';
import { dateAndTime } from '../../utils/dates';
import { countOf } from '../../utils/text';

const REASONS = {
  autosave: ['Autosave', 'time-outline'],
  saved: ['Saved', 'save-outline'],
  published: ['When you tapped Publish', 'paper-plane-outline'],
  scheduled: ['When you scheduled it', 'calendar-outline'],
  site: ["The site's version, from a conflict", 'git-compare-outline'],
  mine: ['Your version, from a conflict', 'git-compare-outline'],
  spare: ['A spare draft that was edited on the site', 'git-compare-outline'],
  replaced: ['Before a restore', 'arrow-undo-outline'],
  discarded: ['Discarded changes', 'trash-outline'],
  ai: ['Before an AI edit', 'sparkles-outline'],
};

function HistoryScreen({ navigation, route }) {
  const { localId } = route.params;
  const { data: versions, error, isLoading, reload } = useRead(readHistory, { localId }, ['versions']);
  const { attempt, isBusy } = useAction();
  const { toast } = useFeedback();
  const [preview, setPreview] = useState(null);

  async function show(versionId, title) {
    const { value } = await attempt(readVersion, { versionId });
    if (value) setPreview({ title, when: value.createdAt, fields: value.fields });
  }

  async function restore() {
    if (!(await attempt(restoreContent, { localId, fields: preview.fields })).ok) return;
    toast({ message: 'Restored on this phone' });
    navigation.goBack();
  }

  return (
    <Screen scroll header={<Header title="History" onBack={navigation.goBack} />}>
      {isLoading ? <Skeleton rows={3} /> : null}
      {error ? <ErrorState message={error.message} onRetry={reload} /> : null}
      {versions?.length ? (
        <Section title="On this phone">
          {versions.map(({ id, reason, createdAt, wordCount }) => (
            <ListRow
              key={id}
              icon={REASONS[reason][1]}
              title={REASONS[reason][0]}
              subtitle={`${dateAndTime(createdAt)} · ${countOf(wordCount, 'word')}`}
              onPress={() => show(id, REASONS[reason][0])}
            />
          ))}
        </Section>
      ) : null}
      {versions?.length === 0 ? (
        <Section title="On this phone">
          <ListRow title="No earlier versions" subtitle="Versions are kept here as you edit and publish this post." />
        </Section>
      ) : null}
      <SiteRevisions localId={localId} onPreview={setPreview} />
      {preview ? (
        <VersionPreview {...preview} isBusy={isBusy} onRestore={restore} onClose={() => setPreview(null)} />
      ) : null}
    </Screen>
  );
}

export default withOwnPost(HistoryScreen);
