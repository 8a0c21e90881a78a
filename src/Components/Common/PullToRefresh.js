import {useEffect, useState} from 'react';
import {RefreshControl} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useTheme} from '../../Hooks/useTheme';
import {selectIsCatalogRefreshing} from '../../Reducers/catalogSlice';
import {refreshContent} from '../../Reducers/deviceSlice';

/** The `refreshControl` of a scroll view, which passes its own props and children to it. */
export function PullToRefresh(props) {
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const isRefreshing = useSelector(selectIsCatalogRefreshing);
  const [wasPulled, setWasPulled] = useState(false);

  useEffect(() => {
    if (!isRefreshing) {
      setWasPulled(false);
    }
  }, [isRefreshing]);

  function handleRefresh() {
    setWasPulled(true);
    dispatch(refreshContent());
  }

  return (
    <RefreshControl
      {...props}
      refreshing={wasPulled && isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
    />
  );
}
