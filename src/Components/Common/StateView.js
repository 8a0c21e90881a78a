import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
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
const NARROW_ARCH_WIDTH = 104;

function buildArchShape(width) {
  return {
    width,
    height: width * 1.12,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
  };
}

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
  const isNarrow = useIsNarrowScreen();
  const {color, backgroundColor} = TONES[tone];

  return (
    <View style={styles.container}>
      {illustration && (
        <Artwork
          illustration={illustration}
          style={[
            styles.arch,
            buildArchShape(isNarrow ? NARROW_ARCH_WIDTH : ARCH_WIDTH),
          ]}
        />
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
      <Text
        variant={isNarrow ? 'heading' : 'title'}
        role="heading"
        align="center">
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
  arch: {marginBottom: -34, borderRadius: RADII.sheet},
  emblem: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: RADII.pill,
  },
  action: {alignSelf: 'stretch', marginTop: SPACING.md},
});
