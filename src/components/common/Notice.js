import { Pressable, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import { TONES } from './tones';

export default function Notice({ tone = 'info', icon, title, message, action, className = '', children }) {
  const look = TONES[tone];
  const body = message ?? children;

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row gap-3 rounded-xl p-3 ${look.fill} ${className}`}
    >
      <Icon name={icon ?? look.icon} size={20} tone={look.text} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <AppText variant="label" tone={look.text} className="font-body-bold">
            {title}
          </AppText>
        ) : null}
        {body ? (
          <AppText variant="caption" tone={look.text}>
            {body}
          </AppText>
        ) : null}
        {action ? (
          <Pressable
            role="button"
            onPress={action.onPress}
            className="-mb-2.5 min-h-11 min-w-11 justify-center self-start active:opacity-60"
          >
            <AppText variant="label" tone={look.text} className="underline">
              {action.label}
            </AppText>
          </Pressable>
        ) : null}
      </View>
    </View>
  );
}
