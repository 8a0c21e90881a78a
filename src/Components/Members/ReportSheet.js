import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useRequireSignIn} from '../../Hooks/useRequireSignIn';
import {reportContent} from '../../Reducers/reportActions';
import {showToast} from '../../Reducers/toastSlice';
import {Button} from '../Common/Button';
import {RadioRow} from '../Common/RadioRow';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';

const REASONS = [
  'spam',
  'offensive',
  'misleading',
  'private_information',
  'other',
];

/** `target` is `{targetType, targetId}` of a post or a profile. */
export function ReportSheet({isVisible, target, onClose}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const requireSignIn = useRequireSignIn();
  const [reason, setReason] = useState(null);

  function closeSheet() {
    setReason(null);
    onClose();
  }

  function sendReport() {
    closeSheet();
    requireSignIn(
      () => {
        dispatch(reportContent({...target, reason}));
        dispatch(showToast({textKey: 'reports.thanks'}));
      },
      {title: t('reports.signIn')},
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('reports.title')}
      onClose={closeSheet}
      footer={
        <Button
          label={t('reports.send')}
          isDisabled={reason === null}
          onPress={sendReport}
        />
      }>
      <Text color="textSecondary">{t('reports.intro')}</Text>
      <View role="radiogroup" aria-label={t('reports.title')}>
        {REASONS.map(value => (
          <RadioRow
            key={value}
            title={t(`reports.reasons.${value}`)}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
