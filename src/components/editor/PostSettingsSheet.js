import { View } from 'react-native';

import { lengthProblem } from '../../commands/postRules';
import { assetSrc } from '../../content';
import AltTextAssist from '../ai/AltTextAssist';
import { AppText, Button, ChoiceGroup, Sheet, SwitchRow, TextField } from '../common';
import AuthorsField from '../pro/AuthorsField';
import PostImage from '../timeline/PostImage';

const AUDIENCES = [
  { value: 'public', label: 'Everyone' },
  { value: 'members', label: 'Members' },
  { value: 'paid', label: 'Paid members' },
];

function audiencesFor(opened, current) {
  if ([opened, current].includes('tiers')) return [...AUDIENCES, { value: 'tiers', label: 'Chosen tiers' }];
  return opened ? AUDIENCES : [{ value: null, label: 'Site default' }, ...AUDIENCES];
}

export default function PostSettingsSheet({ post, standing, fields, onChange, pickPhotos, onClose }) {
  const text = (name) => ({
    value: fields[name],
    onChangeText: (value) => onChange({ [name]: value }),
    error: lengthProblem(name, fields[name]),
  });
  const setCover = (featureImage) => onChange({ featureImage, featureImageAlt: '', featureImageCaption: '' });

  async function chooseCover() {
    const [image] = await pickPhotos({ multiple: false });
    if (image) setCover(assetSrc(image.id));
  }

  const addressHint =
    standing.siteStatus === 'published'
      ? 'Changing it breaks links to this post.'
      : 'Follows the title unless you set it.';

  return (
    <Sheet visible title="Post settings" onClose={onClose}>
      <View className="gap-2">
        <AppText variant="label">Cover</AppText>
        {fields.featureImage ? <PostImage src={fields.featureImage} className="h-40 w-full rounded-xl" /> : null}
        <View className="flex-row flex-wrap gap-2">
          <Button
            compact
            kind="outlined"
            icon="image-outline"
            label={fields.featureImage ? 'Change cover' : 'Choose cover'}
            onPress={chooseCover}
          />
          {fields.featureImage ? (
            <Button compact kind="danger" label="Remove cover" onPress={() => setCover(null)} />
          ) : null}
        </View>
      </View>
      {fields.featureImage ? (
        <>
          <TextField label="Cover alt text" {...text('featureImageAlt')} />
          <AltTextAssist src={fields.featureImage} onKeep={(featureImageAlt) => onChange({ featureImageAlt })} />
        </>
      ) : null}
      <TextField label="Excerpt" multiline {...text('customExcerpt')} />
      <TextField label="Address" hint={addressHint} autoCapitalize="none" autoCorrect={false} {...text('slug')} />
      <ChoiceGroup
        label="Who can read it"
        options={audiencesFor(post.fields.visibility, fields.visibility)}
        value={fields.visibility}
        onChange={(visibility) => onChange({ visibility })}
      />
      <SwitchRow label="Featured" value={fields.featured} onChange={(featured) => onChange({ featured })} />
      <AuthorsField
        accountId={post.accountId}
        isOnSite={Boolean(standing.remoteId)}
        value={fields.authors}
        onChange={(authors) => onChange({ authors })}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
