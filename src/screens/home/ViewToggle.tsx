import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/ui';

export type HomeView = 'list' | 'map';

interface ViewToggleProps {
  value: HomeView;
  onChange(view: HomeView): void;
}

export function ViewToggle(props: ViewToggleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      accessibilityLabel={t('home.view.label')}
      options={[
        {
          value: 'list',
          label: t('home.view.list'),
          icon: List,
          isIconDirectional: true,
        },
        { value: 'map', label: t('home.view.map'), icon: MapIcon },
      ]}
      {...props}
    />
  );
}
