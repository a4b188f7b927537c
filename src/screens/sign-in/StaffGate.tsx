import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAuthStore } from '../../auth/authStore';
import { useCatalogueStore } from '../../catalogue/catalogueStore';
import { CataloguePlaceholder } from '../../components/church/CataloguePlaceholder';
import { QueryState } from '../../components/staff/QueryState';
import { Screen } from '../../components/ui';
import { StaffUserContext } from '../../staff/staffUserContext';
import { useAccount } from '../../staff/useAccount';
import { SignInFlow } from './SignInFlow';

/**
 * Shows a staff screen only to a signed-in user. When the session ends, the
 * screen stays mounted but invisible, so its input survives signing in again;
 * another account starts it afresh.
 */
export function StaffGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isSignedOut = useAuthStore(
    state => !state.isRestoring && state.token === null,
  );
  const hasCatalogue = useCatalogueStore(state => state.catalogue !== null);
  const account = useAccount();
  const [user, setUser] = useState(account.data);
  if (account.data && account.data !== user) {
    setUser(account.data);
  }
  const isOpen =
    !isSignedOut &&
    hasCatalogue &&
    account.data !== undefined &&
    !account.isPlaceholderData;

  // A field of the invisible screen must not keep the keyboard.
  useEffect(() => {
    if (isSignedOut) {
      Keyboard.dismiss();
    }
  }, [isSignedOut]);

  return (
    <>
      {user && hasCatalogue && (
        <View
          key={user.id}
          aria-hidden={!isOpen}
          style={isOpen ? styles.visible : styles.hidden}
        >
          <StaffUserContext value={user}>{children}</StaffUserContext>
        </View>
      )}
      {isSignedOut && isFocused && <SignInFlow initialEmail={user?.email} />}
      {!isSignedOut && !isOpen && (
        <Screen title={t('staff.title')}>
          <QueryState query={account}>
            {() => <CataloguePlaceholder />}
          </QueryState>
        </Screen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  // iOS does not mount a view with `display: 'none'`, nor the discard dialog inside it.
  hidden: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
});
