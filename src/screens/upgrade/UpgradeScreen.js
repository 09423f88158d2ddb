import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { buyPlan, listPlans, switchProOff } from '../../commands/purchases';
import { AppText, Button, ErrorState, Header, Notice, Screen, Skeleton } from '../../components/common';
import PlanChoice from '../../components/settings/PlanChoice';
import { describeEntitlement, PLANS } from '../../components/settings/plans';
import ProFeatures from '../../components/settings/ProFeatures';
import useRestorePurchases from '../../components/settings/useRestorePurchases';
import useAction from '../../hooks/useAction';
import useFeedback from '../../hooks/useFeedback';
import useRead from '../../hooks/useRead';
import { selectEntitlement } from '../../store/sessionSlice';
import { BAR_TEXT_LIMIT } from '../../styles';

const rankOf = (product) => Object.keys(PLANS).indexOf(product);

export default function UpgradeScreen({ navigation, route }) {
  const { toast } = useFeedback();
  const { attempt, isBusy } = useAction();
  const restore = useRestorePurchases();
  const entitlement = useSelector(selectEntitlement);
  const { data: products, error, isLoading, reload } = useRead(listPlans, {});
  const [chosenId, setChosenId] = useState('yearly');

  const owned = entitlement?.active ? entitlement.product : null;
  const offers = products?.filter(({ id }) => rankOf(id) > rankOf(owned)) ?? [];
  const chosen = offers.find(({ id }) => id === chosenId) ?? offers[0];
  const reason = route.params?.reason;

  async function buy() {
    if (!(await attempt(buyPlan, { product: chosen.id })).ok) return;
    toast({ message: 'Pro is on. Nothing was charged.' });
    navigation.goBack();
  }

  const footer = chosen && (
    <>
      <Button
        label={chosen.trialDays ? 'Start free trial' : `Buy ${PLANS[chosen.id].name}`}
        kind="accent"
        loading={isBusy}
        onPress={buy}
      />
      <AppText variant="caption" maxFontSizeMultiplier={BAR_TEXT_LIMIT} className="text-center">
        This version has no store. Nothing is charged, and nothing renews.
      </AppText>
    </>
  );

  return (
    <Screen
      scroll
      header={<Header title={owned ? 'Your plan' : 'Upgrade'} onBack={navigation.goBack} />}
      footer={footer}
    >
      {owned && <Notice tone="success" title="You have Pro" message={describeEntitlement(entitlement)} />}
      {!owned && reason && <Notice icon="lock-closed-outline" message={reason} />}
      {!owned && entitlement && <Notice tone="warning" message={describeEntitlement(entitlement)} />}
      {isLoading && <Skeleton rows={3} />}
      {error && <ErrorState title="The plans cannot be shown" message="Try again in a moment." onRetry={reload} />}
      {chosen && (
        <View role="radiogroup" aria-label="Plan" className="gap-2">
          {offers.map((product) => (
            <PlanChoice
              key={product.id}
              product={product}
              selected={product === chosen}
              onPress={() => setChosenId(product.id)}
            />
          ))}
        </View>
      )}
      <ProFeatures />
      {owned ? (
        <Button label="Switch Pro off" kind="outlined" onPress={() => attempt(switchProOff)} />
      ) : (
        <Button label="Restore purchases" kind="ghost" onPress={restore} />
      )}
      {owned && (
        <AppText variant="caption" className="text-center">
          This version has no store and charges nothing, so Pro can be switched off. Restore purchases brings it back.
        </AppText>
      )}
    </Screen>
  );
}
