import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';

import { imagePreview } from '../../commands/images';
import { fetchLinkPreview } from '../../commands/openPost';
import { sendPost } from '../../commands/publish';
import { createWorkingCopy } from '../../commands/workingCopy';
import { addedHashtags, summarize } from '../../content';
import { applyTagChanges } from '../../content/patch';
import { BLANK_FIELDS } from '../../content/postFields';
import useAccount from '../../hooks/useAccount';
import { runCommand } from '../../hooks/useAction';
import useFeedback from '../../hooks/useFeedback';
import usePhotoPicker from '../../hooks/usePhotoPicker';
import useSendPost from '../../hooks/useSendPost';
import AltTextAssist from '../ai/AltTextAssist';
import { Button, Header, IconButton, Screen } from '../common';
import BodyEditor from './body/BodyEditor';
import EditorBanner from './EditorBanner';
import EditorSheets from './EditorSheets';
import TagRow from './TagRow';
import TitleField from './TitleField';

const loadPreview = (assetId) => runCommand(imagePreview, { assetId });
const renderAltAssist = (props) => <AltTextAssist {...props} />;

const HAS_COVER = {
  title: 'Replace the cover?',
  message: 'This post has a cover already. This image takes its place.',
  choices: [
    { id: 'replace', label: 'Replace cover', kind: 'filled' },
    { id: 'cancel', label: 'Cancel', kind: 'outlined' },
  ],
};

// What the editor is drawn with until its post has been read.
const NO_POST = { fields: BLANK_FIELDS, status: 'draft', sentLexical: BLANK_FIELDS.lexical };
const NO_COPY = createWorkingCopy(null, NO_POST);

/** One edition of an open post. `standing` follows the database; the text lives in `copy`. All three may come late. */
export default function PostEditor({ post = NO_POST, standing = NO_POST, copy = NO_COPY, isNote, onReady }) {
  const isOpen = post !== NO_POST;
  const navigation = useNavigation();
  const { account, isLocked, isPro } = useAccount();
  const { fields, saveError } = useSyncExternalStore(copy.subscribe, copy.getState);
  const body = useRef(null);
  const [sheet, setSheet] = useState(null);
  const sending = useSendPost(post, copy);
  const pickPhotos = usePhotoPicker(post);
  const { ask } = useFeedback();
  useEffect(() => copy.followSettings(standing.settingsStamp), [copy, standing.settingsStamp]);

  const readOnly = isLocked || (post.type === 'page' && !isPro);
  const wordCount = useMemo(() => summarize(fields.lexical).wordCount, [fields.lexical]);
  const hashtags = useMemo(
    () => addedHashtags(fields.lexical, standing.sentLexical),
    [fields.lexical, standing.sentLexical],
  );
  const tags = applyTagChanges(
    fields.tags,
    hashtags.map((name) => ({ name, on: true })),
  );

  const attachBody = useCallback(
    (handle) => {
      body.current = handle;
      copy.attachBody(handle);
    },
    [copy],
  );
  const fetchLink = useCallback(
    (url) => runCommand(fetchLinkPreview, { accountId: post.accountId, url }).catch(() => null),
    [post.accountId],
  );

  function openSheet(name) {
    body.current?.blur();
    setSheet(name);
  }

  async function makeCover({ src, alt, caption }) {
    if (fields.featureImage && (await ask(HAS_COVER)) !== 'replace') return false;
    copy.change({ featureImage: src, featureImageAlt: alt ?? '', featureImageCaption: caption ?? '' });
    return true;
  }

  const main = { compact: true, disabled: readOnly || sending.isBusy };
  const saveOrUpdate = () => sending.send(sendPost);
  const buttons = (
    <>
      {standing.status === 'draft' ? (
        <>
          <Button {...main} kind="ghost" label="Save draft" className="shrink px-2" onPress={saveOrUpdate} />
          <Button
            {...main}
            kind="accent"
            label="Publish"
            onPress={async () => (await sending.isReady()) && openSheet('publish')}
          />
        </>
      ) : (
        <Button {...main} kind="accent" label="Update" onPress={saveOrUpdate} />
      )}
      <IconButton
        icon="ellipsis-vertical"
        label="More"
        onPress={async () => (await copy.flush()) && openSheet('menu')}
      />
    </>
  );

  return (
    <Screen header={<Header onBack={navigation.goBack} right={isOpen ? buttons : null} />}>
      <EditorBanner
        standing={standing}
        saveError={saveError}
        readOnly={readOnly}
        onSave={copy.flush}
        onReschedule={() => openSheet('publish')}
      />
      <BodyEditor
        ref={attachBody}
        lexical={isOpen ? post.fields.lexical : undefined}
        siteUrl={account?.siteUrl}
        readOnly={readOnly}
        autoFocus={Boolean(post.isNew)}
        header={
          !isOpen || (isNote && !fields.title) ? null : (
            <TitleField
              value={fields.title}
              readOnly={readOnly}
              onChange={(title) => copy.change({ title })}
              onSubmit={() => body.current?.focus()}
            />
          )
        }
        footer={
          isOpen && (
            <TagRow
              tags={tags}
              cover={fields.featureImage}
              wordCount={wordCount}
              readOnly={readOnly}
              onEditTags={() => openSheet('tags')}
              onSettings={() => openSheet('settings')}
            />
          )
        }
        onReady={onReady}
        onEdit={copy.noteBodyEdit}
        pickImages={pickPhotos}
        loadPreview={loadPreview}
        fetchLink={fetchLink}
        onMakeCover={makeCover}
        renderAltAssist={renderAltAssist}
        onAiEdit={async () => (await copy.flush()) && setSheet('ai')}
      />
      {sheet ? (
        <EditorSheets
          {...{ sheet, setSheet, post, standing, copy, fields, tags, hashtags, body, sending, pickPhotos }}
        />
      ) : null}
    </Screen>
  );
}
