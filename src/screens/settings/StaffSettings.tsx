import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CircleUser from 'lucide-react-native/icons/circle-user';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutList from 'lucide-react-native/icons/layout-list';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { useAuthStore, useIsSignedIn } from '../../auth/authStore';
import { signOut } from '../../auth/session';
import { Banner, Dialog, Group, Row } from '../../components/ui';
import { isolateLeftToRight } from '../../i18n/localizedText';
import { useServices } from '../../platform/services';
import { useAccount } from '../../staff/useAccount';

export function StaffSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const hasSessionEnded = useAuthStore(state => state.hasSessionEnded);
  if (isSignedIn) {
    return <AccountSettings />;
  }
  return (
    <Group title={t('staff.title')}>
      <Row
        icon={KeyRound}
        title={t('auth.title')}
        subtitle={hasSessionEnded ? t('auth.sessionEnded.title') : undefined}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Group>
  );
}

function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { data: user } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutRequest = useMutation({ mutationFn: () => signOut(services) });
  return (
    <>
      <Group title={t('staff.title')}>
        {user && (
          <Row
            icon={CircleUser}
            title={isolateLeftToRight(user.email)}
            subtitle={t(`staff.roles.${user.role}`)}
          />
        )}
        <Row
          icon={LayoutList}
          title={t('staff.dashboard.title')}
          onPress={() => navigation.navigate('Dashboard')}
        />
        <Row
          icon={LogOut}
          tone="danger"
          title={t('auth.signOut.action')}
          onPress={() => setIsConfirming(true)}
        />
      </Group>
      <Dialog
        isVisible={isConfirming}
        title={t('auth.signOut.title')}
        message={t('auth.signOut.message')}
        confirmLabel={t('auth.signOut.action')}
        isDestructive
        isBusy={signOutRequest.isPending}
        onConfirm={() => signOutRequest.mutate()}
        onCancel={() => {
          signOutRequest.reset();
          setIsConfirming(false);
        }}
      >
        {signOutRequest.error && (
          <Banner
            tone="danger"
            message={describeError(signOutRequest.error, t)}
          />
        )}
      </Dialog>
    </>
  );
}
