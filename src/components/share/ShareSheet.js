import { useState } from 'react';
import { useSelector } from 'react-redux';

import { fetchLinkPreview } from '../../commands/openPost';
import { discardShare } from '../../commands/shareInbox';
import { addShareToPost, readRecentDrafts } from '../../commands/shareToPost';
import { labelOf } from '../../content/postFields';
import useAction from '../../hooks/useAction';
import useFeedback from '../../hooks/useFeedback';
import useRead from '../../hooks/useRead';
import { selectAccount, selectAccounts } from '../../store/sessionSlice';
import { dateAndTime } from '../../utils/dates';
import { Button, ChoiceGroup, ListRow, Notice, Section, Sheet } from '../common';
import SharePreview from './SharePreview';

function nameAmong(accounts, { id, emoji, name, siteUrl }) {
  const hasTwin = accounts.some((other) => other.id !== id && other.name === name);
  return [emoji, hasTwin ? siteUrl.replace(/^https?:\/\//, '') : name].filter(Boolean).join(' ');
}

/** One waiting share. Closing it with `onLater` keeps it; `onAdded({ accountId, localId })` follows a choice. */
export default function ShareSheet({ share: { id: shareId, payload }, onAdded, onLater }) {
  const accounts = useSelector(selectAccounts);
  const [accountId, setAccountId] = useState(useSelector(selectAccount).id);
  const [isChoosingDraft, setIsChoosingDraft] = useState(false);
  const { attempt, isBusy } = useAction();
  const { toast } = useFeedback();
  const { parts, photos, problems } = payload;
  const url = parts.find(({ kind }) => kind === 'link')?.url;
  const { data: metadata } = useRead(fetchLinkPreview, url ? { accountId, url } : null);
  const { data: drafts = [] } = useRead(readRecentDrafts, { accountId });
  const preview = metadata ? { url, metadata } : undefined;
  const isUsable = parts.length + photos.length > 0;
  const discard = () => attempt(discardShare, { shareId });

  async function add(localId) {
    const { ok, value, error } = await attempt(addShareToPost, { shareId, accountId, localId, preview });
    if (error?.code === 'upgrade') onLater();
    if (!ok) return;
    if (value.problems.length) toast({ message: value.problems.join(' '), tone: 'danger' });
    onAdded({ accountId, localId: value.localId });
  }

  return (
    <Sheet visible title={isUsable ? 'Add to a post' : 'This cannot be added'} onClose={isUsable ? onLater : discard}>
      {problems.map((problem, index) => (
        <Notice key={index} tone={isUsable ? 'warning' : 'danger'} message={problem} />
      ))}
      {isUsable ? <SharePreview parts={parts} photos={photos} preview={preview} /> : null}
      {isUsable && accounts.length > 1 ? (
        <ChoiceGroup
          label="Blog"
          options={accounts.map((account) => ({ value: account.id, label: nameAmong(accounts, account) }))}
          value={accountId}
          onChange={setAccountId}
        />
      ) : null}
      {isUsable ? <Button label="New draft" loading={isBusy} onPress={() => add()} /> : null}
      {isUsable && drafts.length && !isChoosingDraft ? (
        <Button kind="outlined" label="Add to an existing draft" onPress={() => setIsChoosingDraft(true)} />
      ) : null}
      {isChoosingDraft && drafts.length ? (
        <Section title="Recent drafts">
          {drafts.map((draft) => (
            <ListRow
              key={draft.localId}
              title={labelOf(draft)}
              subtitle={dateAndTime(draft.localUpdatedAt)}
              disabled={isBusy}
              onPress={() => add(draft.localId)}
            />
          ))}
        </Section>
      ) : null}
      <Button
        kind={isUsable ? 'ghost' : 'filled'}
        label={isUsable ? 'Discard' : 'OK'}
        disabled={isBusy}
        onPress={discard}
      />
    </Sheet>
  );
}
