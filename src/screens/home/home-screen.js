import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/empty-state';
import { Header } from '../../components/header';
import { Screen, ScreenContent } from '../../components/screen';

export function HomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen testID="home-screen">
      <Header title="Inkfield" left={null} />
      <ScreenContent>
        <EmptyState
          icon="file-sign"
          title={t('home.empty.title')}
          message={t('home.empty.message')}
        />
      </ScreenContent>
    </Screen>
  );
}
