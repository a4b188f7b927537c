import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { StaffSheet } from './StaffSheet';

export function InviteButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon={UserPlus}
        label={t('admin.staff.invite')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StaffSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
