import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {describeFailure} from '../../Services/formatting';
import {TONES} from '../../Theme/colors';
import {RADII, SPACING} from '../../Theme/layout';
import {Artwork} from './Artwork';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

const ARCH_WIDTH = 168;

/** An empty or failed state that says what to do next. `action` holds Button's props, and `illustration` is optional. */
export function StateView({
  illustration,
  icon,
  tone = 'info',
  title,
  message,
  action,
  children,
}) {
  const {colors} = useTheme();
  const {color, backgroundColor} = TONES[tone];

  return (
    <View style={styles.container}>
      {illustration && (
        <Artwork illustration={illustration} style={styles.arch} />
      )}
      <View
        style={[
          styles.emblem,
          {
            backgroundColor: colors[backgroundColor],
            borderColor: colors.background,
          },
        ]}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

export function ErrorView({title, failure, onRetry, isRetrying, isCompact}) {
  const locale = useLocale();

  return (
    <StateView
      illustration={isCompact ? null : {scene: 'island', palette: 'dusk'}}
      icon={
        failure.code === 'unreachable'
          ? 'cloud-offline-outline'
          : 'alert-circle-outline'
      }
      tone="danger"
      title={title}
      message={describeFailure(failure, locale)}
      action={{
        label: locale.t('common.tryAgain'),
        icon: 'refresh',
        isBusy: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  arch: {
    width: ARCH_WIDTH,
    height: 188,
    borderRadius: RADII.sheet,
    borderTopLeftRadius: ARCH_WIDTH / 2,
    borderTopRightRadius: ARCH_WIDTH / 2,
  },
  emblem: {
    width: 52,
    height: 52,
    marginTop: -34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: RADII.pill,
  },
  action: {alignSelf: 'stretch', marginTop: SPACING.md},
});
