import { useMemo } from 'react';

import { keepMine, readConflict, takeSites } from '../../commands/conflicts';
import { AppText, Button, EmptyState, ErrorState, Header, Notice, Screen, Skeleton } from '../../components/common';
import withOwnPost from '../../components/editor/withOwnPost';
import ConflictVersion from '../../components/sync/ConflictVersion';
import { summarize } from '../../content';
import { isLive } from '../../content/postFields';
import { markDifferences } from '../../content/textDiff';
import useAction from '../../hooks/useAction';
import useFeedback from '../../hooks/useFeedback';
import useRead from '../../hooks/useRead';
import { BAR_TEXT_LIMIT } from '../../styles';

const DETAILS = {
  featureImage: ['Cover', (src) => src?.split('/').pop()],
  featureImageAlt: ['Cover alt text'],
  featureImageCaption: ['Cover caption'],
  customExcerpt: ['Excerpt'],
  slug: ['Address'],
  visibility: ['Who can read it'],
  featured: ['Featured', (on) => (on ? 'yes' : 'no')],
  authors: ['Authors', (authors) => authors?.map(({ name }) => name).join(', ')],
};

const STATUS_CHANGES = {
  draft: 'On the site, this post was taken back to a draft.',
  scheduled: 'On the site, this post was scheduled.',
  published: 'On the site, this post was published.',
  sent: 'On the site, this post was sent as an e-mail.',
};

const detailsOf = (fields, clashes) =>
  clashes
    .filter((name) => name in DETAILS)
    .map((name) => {
      const [label, show = (value) => value] = DETAILS[name];
      return [label, show(fields[name]) || 'none'];
    });

function Comparison({ conflict: { mine, theirs, clashes, statusBefore, siteStatus } }) {
  const { title, body, isSameText } = useMemo(() => {
    const [myText, theirText] = [mine, theirs].map(({ lexical }) => summarize(lexical).plaintext);
    return {
      title: markDifferences(mine.title, theirs.title),
      body: markDifferences(myText, theirText),
      isSameText: myText === theirText,
    };
  }, [mine, theirs]);
  const statusChanged = clashes.includes('status') || isLive(siteStatus) !== isLive(statusBefore);

  return (
    <>
      <AppText tone="muted">
        This post was changed on the site while you were editing it here. The version you do not choose stays in
        History.
      </AppText>
      {statusChanged ? <Notice message={STATUS_CHANGES[siteStatus]} /> : null}
      {isSameText && clashes.includes('lexical') ? (
        <Notice message="The words are the same. The formatting, links or cards differ." />
      ) : null}
      <ConflictVersion heading="Yours" side="mine" title={title} body={body} details={detailsOf(mine, clashes)} />
      <ConflictVersion
        heading="On the site"
        side="theirs"
        title={title}
        body={body}
        details={detailsOf(theirs, clashes)}
      />
    </>
  );
}

function ConflictScreen({ navigation, route }) {
  const { localId } = route.params;
  const { data: conflict, error, isLoading, reload } = useRead(readConflict, { localId }, ['posts', 'post_bodies']);
  const { attempt, isBusy } = useAction();
  const { toast } = useFeedback();

  async function choose(command, message) {
    if (!(await attempt(command, { localId, siteStamp: conflict.siteStamp })).ok) return;
    toast({ message, tone: 'info' });
    navigation.goBack();
  }

  const footer = conflict && (
    <>
      {conflict.willBePublic ? (
        <AppText variant="caption" maxFontSizeMultiplier={BAR_TEXT_LIMIT} className="text-center">
          If you keep yours, your edit will be public.
        </AppText>
      ) : null}
      <Button
        label="Keep mine"
        disabled={isBusy}
        onPress={() => choose(keepMine, "The site's version is in History.")}
      />
      <Button
        kind="outlined"
        label="Take site's"
        disabled={isBusy}
        onPress={() => choose(takeSites, 'Your version is in History.')}
      />
    </>
  );

  return (
    <Screen scroll header={<Header title="Choose a version" onBack={navigation.goBack} />} footer={footer}>
      {isLoading ? <Skeleton rows={2} /> : null}
      {error ? <ErrorState message={error.message} onRetry={reload} /> : null}
      {conflict ? <Comparison conflict={conflict} /> : null}
      {conflict === null ? (
        <EmptyState icon="checkmark-done-outline" title="No conflict" message="This post and the site agree." />
      ) : null}
    </Screen>
  );
}

export default withOwnPost(ConflictScreen);
