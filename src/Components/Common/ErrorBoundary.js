import {Component, useEffect} from 'react';
import {StatusBar} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAdapters} from '../../Hooks/useAdapters';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {ScreenScroll} from './Screen';
import {ErrorView} from './StateView';

const RENDER_FAILURE = {code: 'unexpected', message: null};

function Fallback({onRetry}) {
  const {colors, isDark} = useTheme();
  const {t} = useLocale();
  const insets = useSafeAreaInsets();
  const {splashScreen} = useAdapters();

  // After an error in the first render, the launch screen would cover this view.
  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <ScreenScroll
      style={{backgroundColor: colors.background}}
      contentContainerStyle={{paddingTop: insets.top}}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorView
        title={t('errors.renderTitle')}
        failure={RENDER_FAILURE}
        onRetry={onRetry}
      />
    </ScreenScroll>
  );
}

/** After a rendering error, offers to mount `children` afresh. The store keeps its state. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <Fallback onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
