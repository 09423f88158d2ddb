import { View } from 'react-native';

import { PRO_ACCOUNTS } from '../../constants/limits';
import { AppText, Icon, Section } from '../common';

const FEATURES = [
  ['albums-outline', `Up to ${PRO_ACCOUNTS} blogs, kept apart`],
  ['time-outline', 'Scheduled publishing'],
  ['mail-outline', 'Newsletters and their settings'],
  ['copy-outline', 'Authors, revisions and templates'],
  ['people-outline', 'Members, tiers and offers'],
  ['pricetags-outline', 'Pages and tag management'],
  ['color-palette-outline', 'An emoji and accent for each blog'],
];

export default function ProFeatures() {
  return (
    <Section title="In Pro" padded>
      {FEATURES.map(([icon, text]) => (
        <View key={icon} className="flex-row items-center gap-3">
          <Icon name={icon} size={20} tone="primary" />
          <AppText className="flex-1">{text}</AppText>
        </View>
      ))}
    </Section>
  );
}
