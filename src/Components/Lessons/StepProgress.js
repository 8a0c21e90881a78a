import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../Theme/layout';
import {ProgressBar} from '../Common/ProgressBar';
import {Text} from '../Common/Text';

export function StepProgress({label, progress}) {
  return (
    <View style={styles.container}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({container: {gap: SPACING.sm}});
