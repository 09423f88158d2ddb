import { Pressable, View } from 'react-native';

import { AppText, Icon } from '../common';
import { PLANS } from './plans';

export default function PlanChoice({ product: { id, price, trialDays }, selected, onPress }) {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={`min-h-16 flex-row items-center gap-3 rounded-2xl border-2 bg-surface px-3 py-2 active:opacity-70 ${selected ? 'border-primary' : 'border-line'}`}
    >
      <Icon name={selected ? 'checkmark-circle' : 'ellipse-outline'} tone={selected ? 'primary' : 'outline'} />
      <View className="flex-1">
        <AppText variant="strong">{PLANS[id].name}</AppText>
        {trialDays > 0 && (
          <AppText variant="caption" tone="success">
            {trialDays}-day free trial
          </AppText>
        )}
      </View>
      <View className="shrink items-end">
        <AppText variant="subheading">{price}</AppText>
        <AppText variant="caption">{PLANS[id].period}</AppText>
      </View>
    </Pressable>
  );
}
