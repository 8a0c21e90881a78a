import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../Theme/layout';
import {Text} from '../Common/Text';

export function StepIntro({title, message}) {
  return (
    <View style={styles.intro}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {gap: SPACING.sm},
});
