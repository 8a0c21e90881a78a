import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {BudgetList} from '../../Components/Money/BudgetList';
import {useLocale} from '../../Hooks/useLocale';

export function BudgetsScreen() {
  const {t} = useLocale();

  return (
    <Screen>
      <ScreenHeader title={t('budget.title')} />
      <BudgetList />
    </Screen>
  );
}
