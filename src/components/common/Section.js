import { Children, Fragment } from 'react';
import { View } from 'react-native';
import AppText from './AppText';
import Card from './Card';
import { InSectionContext } from './contexts';

const withDividers = (children) =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 ? <View className="mx-4 h-px bg-line" /> : null}
      {child}
    </Fragment>
  ));

// A titled card of rows, or with `padded` of free content.
export default function Section({ title, hint, action, padded = false, className = '', children }) {
  return (
    <View className={`gap-2 ${className}`}>
      {title ? (
        <View className="flex-row items-center justify-between px-1 pt-1">
          <AppText variant="overline" role="heading" aria-level={2} className="shrink">
            {title}
          </AppText>
          {action}
        </View>
      ) : null}
      <Card padded={padded} className={padded ? 'gap-4' : ''}>
        <InSectionContext value={!padded}>{padded ? children : withDividers(children)}</InSectionContext>
      </Card>
      {hint ? (
        <AppText variant="caption" className="px-1">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
