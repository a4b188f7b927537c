import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Chip } from '../ui';
import { DefaultTypesSheet } from './DefaultTypesSheet';
import { useDefaultTypeNames } from './useDefaultTypeNames';

/** Shows that the default prayer types filter this screen, and edits them. */
export function DefaultTypesChip({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const types = useDefaultTypeNames();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {types !== '' && (
        <View style={[styles.line, style]}>
          <Chip
            label={t('home.soonest.filter', { types })}
            accessibilityLabel={t('home.soonest.changeFilter', { types })}
            trailingIcon={ChevronDown}
            isSelected
            onPress={() => setIsEditing(true)}
          />
        </View>
      )}
      <DefaultTypesSheet
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', flexDirection: 'row' },
});
