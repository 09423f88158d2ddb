import { useWindowDimensions, View } from 'react-native';

import { KINDS } from '../../commands/manage/kinds';
import { AppText, Card, Header, Icon, Screen } from '../../components/common';
import ProPrompt from '../../components/pro/ProPrompt';
import useAccount from '../../hooks/useAccount';

const WHAT_PRO_MANAGES = 'Pages, tags, members, tiers, offers, authors, templates and newsletters, from your phone.';

// Wide enough for the longest title, so large text makes one column.
const CARD_WIDTH = 136;

function KindCard({ source: { title, icon, about }, onPress }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      className="grow basis-[40%] gap-1"
      style={{ minWidth: CARD_WIDTH * Math.min(fontScale, 2) }}
      onPress={onPress}
    >
      <View className="mb-2 h-11 w-11 items-center justify-center rounded-full bg-primary-tint">
        <Icon name={icon} tone="primary" />
      </View>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="caption">{about}</AppText>
    </Card>
  );
}

export default function ManageScreen({ navigation }) {
  const { account, isPro } = useAccount();
  return (
    <Screen scroll header={<Header title="Manage" subtitle={account?.name} />}>
      {isPro ? (
        <View className="flex-row flex-wrap gap-3">
          {KINDS.map((source) => (
            <KindCard
              key={source.kind}
              source={source}
              onPress={() => navigation.navigate('ResourceList', { kind: source.kind })}
            />
          ))}
        </View>
      ) : (
        <ProPrompt feature="Managing your site" message={WHAT_PRO_MANAGES} />
      )}
    </Screen>
  );
}
