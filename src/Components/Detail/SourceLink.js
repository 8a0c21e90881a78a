import {StyleSheet} from 'react-native';
import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {formatSourceDate} from '../../Services/formatting';
import {getHostName} from '../../Services/links';
import {MIN_TARGET_SIZE} from '../../Theme/layout';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

export function describeSource(source, {t, language}) {
  return t('facts.asOf', {
    date: formatSourceDate(source.date, language),
    host: getHostName(source.url),
  });
}

/** @param {{source: import('../../Services/Api/schema').Source}} props */
export function SourceLink({source}) {
  const {t} = useLocale();
  const {openUrl} = useHandoff();

  return (
    <Touchable
      role="link"
      onPress={() => openUrl(source.url)}
      style={styles.link}>
      <Text variant="label" color="primary">
        {t('facts.openSource', {host: getHostName(source.url)})}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {minHeight: MIN_TARGET_SIZE, justifyContent: 'center'},
});
