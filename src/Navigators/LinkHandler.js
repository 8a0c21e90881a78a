import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../Hooks/useLocale';
import {useRequireSignIn} from '../Hooks/useRequireSignIn';
import {selectPendingLinkUrl, setPendingLinkUrl} from '../Reducers/deviceSlice';
import {showToast} from '../Reducers/toastSlice';
import {ROUTES} from '../Services/routeNames';
import {parseAppLink} from './appLinks';

/**
 * Opens each incoming link above the current screen, so that going back leads to the tabs and an
 * open form keeps its input. Render it once the navigator is ready.
 */
export function LinkHandler() {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const url = useSelector(selectPendingLinkUrl);

  const openLink = useEffectEvent(() => {
    dispatch(setPendingLinkUrl(null));
    const route = parseAppLink(url);
    if (!route) {
      dispatch(showToast({textKey: 'links.invalid'}));
      return;
    }
    navigation.dispatch(StackActions.push(route.name, route.params));
    if (route.name === ROUTES.CHAT) {
      // The chat screen loads its chat as soon as there is a session.
      requireSignIn(null, {title: t('links.signIn')});
    }
  });

  useEffect(() => {
    if (url) {
      openLink();
    }
  }, [url]);

  return null;
}
