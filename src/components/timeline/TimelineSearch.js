import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectView, viewChanged } from '../../store/timelineSlice';
import { SearchField } from '../common';

const LONGEST_SEARCH = 500;

/** The timeline's search field, which the route's `search=1` puts the caret in. */
export default function TimelineSearch({ accountId }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isAskedFor = useRoute().params?.search === '1';
  const search = useSelector((state) => selectView(state, accountId).search);
  const field = useRef(null);

  useEffect(() => {
    if (!isAskedFor) return;
    field.current?.focus();
    navigation.setParams({ search: undefined });
  }, [navigation, isAskedFor]);

  return (
    <SearchField
      ref={field}
      value={search}
      maxLength={LONGEST_SEARCH}
      onChangeText={(text) => dispatch(viewChanged({ accountId, search: text }))}
      className="mr-1 flex-1"
    />
  );
}
