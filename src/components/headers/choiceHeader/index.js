import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import IconButton from '../../buttons/iconButton';
import SignOutSheet from '../../modals/signOutSheet';
import Header from '../header';

/**
 * The header of the project and location lists. On the first screen after sign-in, where Settings
 * is out of reach, it offers sign-out in place of the back button.
 * @param {import('react').ComponentProps<typeof Header>} props
 */
const ChoiceHeader = (props) => {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState((state) => state.routes[0].key === route.key);
  const [isSigningOut, setIsSigningOut] = useState(false);

  if (!isFirstScreen) return <Header onBack={navigation.goBack} {...props} />;
  return (
    <>
      <Header
        {...props}
        right={
          <IconButton
            icon={LogOut}
            label={t('settings.signOut')}
            style={{ marginRight: -spacing(3) }}
            onPress={() => setIsSigningOut(true)}
          />
        }
      />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
};

export default ChoiceHeader;
