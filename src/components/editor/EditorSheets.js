import { removeHashtag, startFromTemplate } from '../../commands/saveEdits';
import { applyTagChanges, isTagNamed } from '../../content/patch';
import useAction from '../../hooks/useAction';
import AiEditSheet from '../ai/AiEditSheet';
import SaveTemplateSheet from '../pro/SaveTemplateSheet';
import TemplatePickerSheet from '../pro/TemplatePickerSheet';
import EditorMenu from './EditorMenu';
import PostSettingsSheet from './PostSettingsSheet';
import PublishSheet from './PublishSheet';
import TagSheet from './TagSheet';

/** Whichever of the editor's sheets is open. */
export default function EditorSheets({
  sheet,
  setSheet,
  post,
  standing,
  copy,
  fields,
  tags,
  hashtags,
  body,
  sending,
  pickPhotos,
}) {
  const { attempt } = useAction();
  const { accountId, localId, type } = post;
  // A menu entry may already have opened the next sheet.
  const onClose = () => setSheet((open) => (open === sheet ? null : open));
  const changeTags = (names, on) =>
    copy.change({
      tags: applyTagChanges(
        fields.tags,
        names.map((name) => ({ name, on })),
      ),
    });

  function removeTag(name) {
    changeTags([name], false);
    const hashtag = hashtags.find((each) => tags.some((tag) => tag.name === name && isTagNamed(tag, each)));
    if (hashtag) attempt(removeHashtag, { localId, name: hashtag });
  }

  switch (sheet) {
    case 'menu':
      return <EditorMenu standing={standing} fields={fields} copy={copy} openSheet={setSheet} onClose={onClose} />;
    case 'publish':
      return (
        <PublishSheet
          standing={standing}
          fields={fields}
          send={sending.send}
          isBusy={sending.isBusy}
          onClose={onClose}
        />
      );
    case 'settings':
      return (
        <PostSettingsSheet
          post={post}
          standing={standing}
          fields={fields}
          onChange={copy.change}
          pickPhotos={pickPhotos}
          onClose={onClose}
        />
      );
    case 'tags':
      return (
        <TagSheet
          accountId={accountId}
          tags={tags}
          onAdd={(names) => changeTags(names, true)}
          onRemove={removeTag}
          onClose={onClose}
        />
      );
    case 'saveTemplate':
      return (
        <SaveTemplateSheet visible accountId={accountId} getFields={() => copy.getState().fields} onClose={onClose} />
      );
    case 'pickTemplate':
      return (
        <TemplatePickerSheet
          visible
          accountId={accountId}
          onPick={(template) => attempt(startFromTemplate, { accountId, localId, type, fields: template })}
          onClose={onClose}
        />
      );
    default:
      return (
        <AiEditSheet
          visible
          localId={localId}
          getPassage={() => body.current.getPassage()}
          replacePassage={(token, html) => body.current.replacePassage(token, html)}
          onClose={onClose}
        />
      );
  }
}
