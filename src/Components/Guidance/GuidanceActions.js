import {StyleSheet, View} from 'react-native';

import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {SPACING} from '../../Theme/layout';
import {Button} from '../Common/Button';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';

const END_BUTTON_SIZE = 52;

/** The button that ends the guidance, beside `mainAction`, which holds Button's props. */
export function GuidanceActions({mainAction, onEnd}) {
  const {t} = useLocale();
  const {colors} = useTheme();
  const isNarrow = useIsNarrowScreen();
  const endProps = {label: t('navigation.end'), onPress: onEnd};

  return (
    <View style={styles.row}>
      {isNarrow ? (
        <IconButton
          {...endProps}
          style={[styles.end, {backgroundColor: colors.dangerSubtle}]}>
          <Icon name="close" size={24} color="danger" />
        </IconButton>
      ) : (
        <Button variant="danger" icon="close" {...endProps} />
      )}
      <Button
        {...mainAction}
        icon={isNarrow ? null : mainAction.icon}
        style={styles.main}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  end: {width: END_BUTTON_SIZE, height: END_BUTTON_SIZE},
  main: {flex: 1},
});
