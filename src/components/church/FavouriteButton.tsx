import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Church } from '../../api/types';
import { getName } from '../../catalogue/names';
import {
  addFavourite,
  removeFavourite,
  useIsFavourite,
} from '../../favourites/favouritesStore';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../platform/services';
import { IconButton } from '../ui';

interface FavouriteButtonProps {
  church: Church;
  isFloating?: boolean;
  onRemove?(): void;
}

export function FavouriteButton({
  church,
  isFloating,
  onRemove,
}: FavouriteButtonProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const name = getName(church, useLanguage());
  const isFavourite = useIsFavourite(church.id);

  function toggleFavourite(): void {
    if (isFavourite) {
      onRemove?.();
      removeFavourite(church.id);
    } else {
      addFavourite(church.id, clock.getNow());
    }
  }

  return (
    <IconButton
      glyph={Star}
      color={isFavourite ? 'accent' : 'text'}
      isFilled={isFavourite}
      isSelected={isFavourite}
      isFloating={isFloating}
      label={t(isFavourite ? 'church.removeFavourite' : 'church.addFavourite', {
        name,
      })}
      onPress={toggleFavourite}
    />
  );
}
