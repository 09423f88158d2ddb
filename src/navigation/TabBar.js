import { Pressable, View } from 'react-native';

import { AppText, Icon } from '../components/common';

const ICONS = { Timeline: 'newspaper', Stats: 'stats-chart', Social: 'planet', Manage: 'grid', Settings: 'settings' };

export default function TabBar({ state, navigation, insets }) {
  return (
    <View role="tablist" className="flex-row bg-bar" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const open = () => {
          const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!selected && !event.defaultPrevented) navigation.navigate(name);
        };
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={selected}
            onPress={open}
            className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5 active:opacity-70"
          >
            <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} tone={selected ? 'accent' : 'bar-muted'} />
            <AppText
              variant="label"
              tone={selected ? 'on-bar' : 'bar-muted'}
              className="text-xs"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {name}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
