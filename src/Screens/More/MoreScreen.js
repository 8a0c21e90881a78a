import {useState} from 'react';
import {useSelector} from 'react-redux';
import {AccountHeader} from '../../Components/Account/AccountHeader';
import {LanguageSheet} from '../../Components/Account/LanguageSheet';
import {MemberRows} from '../../Components/Account/MemberRows';
import {PrivacyRows} from '../../Components/Account/PrivacyRows';
import {SignOutSheet} from '../../Components/Account/SignOutSheet';
import {SyncNotice} from '../../Components/Account/SyncNotice';
import {ThemeRow} from '../../Components/Account/ThemeRow';
import {TitledRowGroup} from '../../Components/Account/TitledRowGroup';
import {ToolGrid} from '../../Components/Account/ToolGrid';
import {ToolRow} from '../../Components/Account/ToolRow';
import {TOOL_GROUPS} from '../../Components/Account/tools';
import {ListRow} from '../../Components/Common/ListRow';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {RecordingNotice} from '../../Components/Recorder/RecordingNotice';
import {useLocale} from '../../Hooks/useLocale';
import {LANGUAGE_NAMES} from '../../Localization/resources';
import {selectProfile} from '../../Reducers/profileSlice';
import {ROUTES} from '../../Services/routeNames';

export function MoreScreen({navigation}) {
  const {t, language} = useLocale();
  const profile = useSelector(selectProfile);
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);

  return (
    <Screen>
      <AccountHeader />
      <ScreenScroll>
        <SyncNotice />
        <RecordingNotice />
        <ToolGrid />
        <MemberRows />
        {TOOL_GROUPS.map(({titleKey, tools}) => (
          <TitledRowGroup key={titleKey} title={t(titleKey)}>
            {tools.map(tool => (
              <ToolRow key={tool.route} tool={tool} />
            ))}
          </TitledRowGroup>
        ))}
        <TitledRowGroup title={t('more.settings')}>
          <ListRow
            icon="globe-outline"
            title={t('more.language')}
            value={LANGUAGE_NAMES[language]}
            onPress={() => setVisibleSheet('language')}
          />
          <ThemeRow />
          <ListRow
            icon="ribbon-outline"
            title={t('attributions.title')}
            onPress={() => navigation.navigate(ROUTES.ATTRIBUTIONS)}
          />
          {profile && (
            <ListRow
              icon="log-out-outline"
              title={t('account.signOut')}
              onPress={() => setVisibleSheet('signOut')}
            />
          )}
        </TitledRowGroup>
        <PrivacyRows />
      </ScreenScroll>
      <LanguageSheet
        isVisible={visibleSheet === 'language'}
        onClose={closeSheet}
      />
      <SignOutSheet
        isVisible={visibleSheet === 'signOut'}
        onClose={closeSheet}
      />
    </Screen>
  );
}
