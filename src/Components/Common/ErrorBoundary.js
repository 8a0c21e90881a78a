import {Component} from 'react';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {ScreenScroll} from './Screen';
import {ErrorView} from './StateView';

const RENDER_FAILURE = {code: 'unexpected', message: null};

function Fallback({onRetry}) {
  const {colors} = useTheme();
  const {t} = useLocale();

  return (
    <ScreenScroll style={{backgroundColor: colors.background}}>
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
