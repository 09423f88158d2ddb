import { ScrollView } from 'react-native';

import { ErrorState, Header, IconButton, Screen } from '../common';
import SiteList from '../manage/SiteList';

/** A list under a header, or the reason why `feature` is not available. `controls` is the header's second row. */
export default function StaffListScreen({ feature, list, heading, controls, footer, children, ...listProps }) {
  const isUnavailable = list.error?.code === 'unavailable' && !list.items.length;
  const right = (
    <>
      {isUnavailable ? null : heading.right}
      <IconButton icon="refresh" label="Refresh" onPress={list.refresh} />
    </>
  );
  const header = (
    <Header {...heading} right={right}>
      {isUnavailable ? null : controls}
    </Header>
  );

  return (
    <Screen insetBottom header={header} footer={footer} className="w-full max-w-[720px] self-center">
      {isUnavailable ? (
        <ScrollView contentContainerClassName="grow">
          <ErrorState
            icon="information-circle-outline"
            title={`${feature} is not available`}
            message={list.error.message}
            onRetry={list.refresh}
          />
        </ScrollView>
      ) : (
        <SiteList list={list} {...listProps} />
      )}
      {children}
    </Screen>
  );
}
