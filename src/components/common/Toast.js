import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { closeToast } from '../../store/feedbackSlice';
import { shadows } from '../../styles';
import AppText from './AppText';
import Icon from './Icon';
import SlideIn from './SlideIn';
import { TONES } from './tones';

export default function Toast({ id, message, tone, duration, actionLabel }) {
  const dispatch = useDispatch();
  const { fill, text, icon } = TONES[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dispatch(closeToast(id)), duration);
    return () => clearTimeout(timer);
  }, [dispatch, id, message, duration]);

  return (
    <SlideIn from={12}>
      <View
        role="alert"
        className={`min-h-12 flex-row items-center gap-3 rounded-xl pl-4 ${fill}`}
        style={shadows.floating}
      >
        <Icon name={icon} size={20} tone={text} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between">
          <AppText variant="label" tone={text} className="shrink py-3 pr-4">
            {message}
          </AppText>
          {actionLabel ? (
            <Pressable
              role="button"
              onPress={() => dispatch(closeToast(id, { act: true }))}
              className="min-h-12 min-w-12 shrink justify-center pr-4 active:opacity-60"
            >
              <AppText variant="strong" tone={text} className="underline">
                {actionLabel}
              </AppText>
            </Pressable>
          ) : null}
        </View>
      </View>
    </SlideIn>
  );
}
