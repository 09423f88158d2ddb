import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectEntitlement } from '../../store/sessionSlice';
import { ListRow, Section } from '../common';
import { describeEntitlement } from './plans';
import useRestorePurchases from './useRestorePurchases';

export default function ProSection() {
  const navigation = useNavigation();
  const entitlement = useSelector(selectEntitlement);
  const restore = useRestorePurchases();
  const title = entitlement?.active ? 'Your plan' : 'Upgrade';

  return (
    <Section title="Pro">
      <ListRow
        icon="star-outline"
        title={title}
        subtitle={describeEntitlement(entitlement)}
        onPress={() => navigation.navigate('Upgrade')}
      />
      <ListRow icon="refresh" title="Restore purchases" chevron={false} onPress={restore} />
    </Section>
  );
}
