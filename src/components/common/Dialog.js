import { useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import useDismissRequest from '../../hooks/useDismissRequest';
import useIsCramped from '../../hooks/useIsCramped';
import useModalFocus from '../../hooks/useModalFocus';
import { shadows } from '../../styles';
import AppText from './AppText';
import Button from './Button';

export default function Dialog({ title, message, choices, onAnswer, onTop }) {
  const titleRef = useRef(null);
  const padding = useIsCramped() ? 'p-3' : 'p-6';
  const dismiss = () => onAnswer(null);
  useDismissRequest(onTop, dismiss);
  useModalFocus(titleRef);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={dismiss}
      className={`flex-1 items-center justify-center ${padding}`}
    >
      <Pressable aria-hidden tabIndex={-1} className="absolute inset-0 bg-scrim/60" onPress={dismiss} />
      <View className="max-h-[85%] w-full max-w-sm rounded-2xl border border-line bg-surface" style={shadows.floating}>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerClassName={`gap-2 ${padding}`}>
          <AppText ref={titleRef} variant="heading" className="text-center">
            {title}
          </AppText>
          {message ? (
            <AppText tone="muted" className="text-center">
              {message}
            </AppText>
          ) : null}
          <View className="gap-3 pt-4">
            {choices.map(({ id, label, kind = 'outlined' }) => (
              <Button key={label} label={label} kind={kind} onPress={() => onAnswer(id)} />
            ))}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
