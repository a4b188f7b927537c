import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Omit<InputProps, 'leading' | 'trailing'> {
  /** Also the field's accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

/** The keyboard's search key calls `onSubmitEditing`. */
export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      glyph={X}
      size="small"
      color="textSecondary"
      label={t('common.clear')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Input
      role="searchbox"
      aria-label={props.placeholder}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon glyph={Search} color="textSecondary" />}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
