import {useEffect, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useRequireSignIn} from '../../Hooks/useRequireSignIn';
import {useTheme} from '../../Hooks/useTheme';
import {exportData, selectPrivacy} from '../../Reducers/privacySlice';
import {selectProfile} from '../../Reducers/profileSlice';
import {RowGroup} from '../Common/Card';
import {ListRow} from '../Common/ListRow';
import {DeleteAccountSheet} from './DeleteAccountSheet';

/** Export and deletion of the member's data. A guest sees neither. */
export function PrivacyRows() {
  const {colors} = useTheme();
  const {t} = useLocale();
  const dispatch = useDispatch();
  const requireSignIn = useRequireSignIn();
  const memberId = useSelector(selectProfile)?.id;
  const {isExporting} = useSelector(selectPrivacy);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  // The confirmation ends with the account that it was opened for.
  useEffect(() => () => setIsSheetVisible(false), [memberId]);

  return (
    <>
      {memberId && (
        <RowGroup>
          <ListRow
            icon="download-outline"
            title={t('privacy.export')}
            aria-busy={isExporting}
            disabled={isExporting}
            trailing={
              isExporting ? (
                <ActivityIndicator aria-hidden color={colors.primary} />
              ) : undefined
            }
            onPress={() => requireSignIn(() => dispatch(exportData()))}
          />
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t('privacy.delete')}
            onPress={() => requireSignIn(() => setIsSheetVisible(true))}
          />
        </RowGroup>
      )}
      <DeleteAccountSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
