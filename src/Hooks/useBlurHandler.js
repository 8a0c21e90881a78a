import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';

/** While `isEnabled`, calls `onBlur` when another screen covers this one. Does nothing outside a screen. */
export function useBlurHandler(isEnabled, onBlur) {
  const navigation = useContext(NavigationContext);

  useEffect(
    () =>
      isEnabled ? navigation?.addListener('blur', () => onBlur()) : undefined,
    [isEnabled, navigation, onBlur],
  );
}
